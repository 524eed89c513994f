import { createUser, generateEmail, readLatestCode, readMember } from '@test/emulator';

import { MESSAGES } from '../../../functions/src/i18n/messages';
import { createGroup, getWrongCode, hasDocument } from './support/fixtures';
import { fetchPage } from './support/web';

function submitForm(fields: Record<string, string>, locale = 'en') {
  return fetchPage(`/delete-account?lang=${locale}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
}

async function obtainCodeByForm(contact: string): Promise<string> {
  await submitForm({ contact });
  return readLatestCode(contact);
}

it('deletes the account with the right code', async () => {
  const { member, tripId } = await createGroup();
  const contact = member.phoneOrEmail;

  const { body } = await submitForm({ contact, code: await obtainCodeByForm(contact) });

  expect(body).toContain(MESSAGES.en.deletionDone.title);
  expect(await hasDocument(`users/${member.id}`)).toBe(false);
  expect((await readMember(tripId, member.id)).displayName).toBeNull();
});

it('keeps the account with a wrong code', async () => {
  const { id, phoneOrEmail: contact } = await createUser();

  const { body } = await submitForm({
    contact,
    code: getWrongCode(await obtainCodeByForm(contact)),
  });

  expect(body).toContain('Tries left: 4.');
  expect(await hasDocument(`users/${id}`)).toBe(true);
});

it("keeps the account with another contact's code", async () => {
  const { id, phoneOrEmail: contact } = await createUser();

  const { body } = await submitForm({ contact, code: await obtainCodeByForm(generateEmail()) });

  expect(body).toContain(MESSAGES.en.errors.codeExpired);
  expect(await hasDocument(`users/${id}`)).toBe(true);
});

it('does not reveal whether an account exists before the code is verified', async () => {
  const knownContact = (await createUser()).phoneOrEmail;
  const unknownContact = generateEmail();

  const knownPage = await submitForm({ contact: knownContact });
  const unknownPage = await submitForm({ contact: unknownContact });

  expect(knownPage.body.replaceAll(knownContact, unknownContact)).toBe(unknownPage.body);
});

it('tells a verified contact that it has no account', async () => {
  const contact = generateEmail();

  const { body } = await submitForm({ contact, code: await obtainCodeByForm(contact) });

  expect(body).toContain(MESSAGES.en.noAccount.title);
});

it("reports a missing contact in the page's language", async () => {
  const { status, body } = await submitForm({}, 'hi');

  expect(status).toBe(400);
  expect(body).toContain(MESSAGES.hi.errors.invalidContact);
});

it('keeps an invalid contact in its field as escaped text', async () => {
  const { body } = await submitForm({ contact: '"><script>' });

  expect(body).toContain('value="&quot;&gt;&lt;script&gt;"');
});
