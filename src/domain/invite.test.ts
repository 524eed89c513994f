import { parseInviteCode } from './invite';

describe('parseInviteCode', () => {
  it.each([
    '7KQM4XWD9R',
    ' 7kqm4-xwd9r ',
    '7KQM4 XWD9R',
    'https://kafila.example/join/7KQM4XWD9R?lang=hi',
    'kafila://join/7KQM4XWD9R',
    'Join Spiti Valley on Kafila: https://kafila.example/join/7KQM4XWD9R.\nSee you there',
  ])('extracts the code from %j', (text) => {
    expect(parseInviteCode(text)).toBe('7KQM4XWD9R');
  });

  it.each(['', '7KQM4XWD9', 'https://kafila.example/privacy'])('returns null for %j', (text) => {
    expect(parseInviteCode(text)).toBeNull();
  });
});
