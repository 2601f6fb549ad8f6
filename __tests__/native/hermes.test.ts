// Hermes has no Intl.PluralRules, so the app relies on i18next's built-in one/other rule.
delete Intl.PluralRules;
const {default: i18n} = require('../../src/i18n');

test.each([
  [1, '1 new album is in'],
  [3, '3 new albums are in'],
])('pluralizes a count of %i without Intl.PluralRules', (count, expected) => {
  expect(i18n.t('friday.notice', {count})).toBe(expected);
});
