import {emailSchema, signInCodeSchema} from '@tapedrop/contract';

test.each([
  ['upper case', "O'Neil@Example.COM"],
  ['outer whitespace', "\u00a0o'neil@example.com\n"],
  ['full-width characters', "ｏ'ｎｅｉｌ＠example．com"],
  ['a zero-width space', "o'neil@example.com\u200b"],
  ['direction marks', "\u202ao'neil@example.com\u202c"],
  ['a typographic apostrophe', 'o’neil@example.com'],
])('an address with %s is normalized', (_description, input) => {
  expect(emailSchema.parse(input)).toBe("o'neil@example.com");
});

test.each([
  'ada@gmail',
  'ada lovelace@example.com',
  'ada@example.com, bo@example.com',
  'ada@example.com\r\nBcc: bo@example.com',
])('the address %j is rejected', input => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

test.each([
  ['whitespace', ' 0123\u00a06789\n'],
  ['a hyphen', '0123-6789'],
  ['an en dash', '0123–6789'],
  ['a direction mark', '\u200e01236789'],
  ['full-width digits', '０１２３６７８９'],
  ['Arabic-Indic digits', '٠١٢٣٦٧٨٩'],
  ['Persian digits', '۰۱۲۳۶۷۸۹'],
])('a code with %s is normalized', (_description, input) => {
  expect(signInCodeSchema.parse(input)).toBe('01236789');
});

test.each(['0123678', '012367890', 'O1236789'])(
  'the code %j is rejected',
  input => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  },
);
