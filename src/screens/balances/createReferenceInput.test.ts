import { createI18n } from '@/i18n/createI18n';

import { createReferenceInput } from './createReferenceInput';

const referenceInput = createReferenceInput(createI18n('en').t);

it.each([
  ['412345678901', '412345678901'],
  [' 4123 4567 8901 ', '412345678901'],
  ['UPI Ref. No: 412345678901', '412345678901'],
  ['UTR 412345678901', '412345678901'],
  ['४१२३४५६७८९०१', '412345678901'],
  ['T2703141210AB', 'T2703141210AB'],
  [' ', null],
])('parses %j as %j', (text, expected) => {
  expect(referenceInput.parse(text)).toBe(expected);
});

it.each([
  ['₹300 paid', 'Enter only the reference’s letters and digits.'],
  ['1'.repeat(36), 'Keep it within 35 characters.'],
])('refuses %j', (text, expectedMessage) => {
  expect(referenceInput.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});
