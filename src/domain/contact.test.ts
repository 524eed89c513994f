import { parseContact } from './contact';

describe('parseContact', () => {
  it.each([
    '90000 00001',
    '090000-00001',
    '+91 9000000001',
    '919000000001',
    '९००००००००१',
    '\u202A+91 90000 00001\u202C',
  ])('normalizes the phone number %j', (text) => {
    expect(parseContact(text)).toEqual({
      ok: true,
      contact: { channel: 'sms', address: '+919000000001' },
    });
  });

  it.each([' User@Example.com ', 'user@example.com'])(
    'normalizes the e-mail address %j',
    (text) => {
      expect(parseContact(text)).toEqual({
        ok: true,
        contact: { channel: 'email', address: 'user@example.com' },
      });
    },
  );

  it('keeps an explicit country code', () => {
    expect(parseContact('+977 984-1234567')).toMatchObject({
      contact: { address: '+9779841234567' },
    });
  });

  it.each([
    [' ', 'empty'],
    ['90000', 'invalidPhone'],
    ['user@example', 'invalidEmail'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseContact(text)).toEqual({ ok: false, errorCode });
  });
});
