import {rejectionOf} from '../../src/catalogue/rules/albumFilter';

const getRejectionReason = fields =>
  rejectionOf({title: 'Second Summer', recordType: 'album', ...fields});

test.each([
  'everything is alive',
  'Lives Outgrown',
  'Oliver',
  'Deliverance',
  'Singleton',
  'Limited Edition',
  'The Edition Wars',
  'Extended Family',
  'Director’s Cut',
  'Pink Friday: Roman Reloaded',
  'instrumentals',
  'Red (Taylor’s Version)',
  'Dune (Original Motion Picture Soundtrack)',
  'Djesse (Vol. 4)',
  'アダンの風',
  '!!!',
])('"%s" passes', title => {
  expect(getRejectionReason({title})).toBeNull();
});

test.each([
  ['Album (Deluxe Edition)', 'title word'],
  ['Album [2021 REMASTER]', 'title word'],
  ['Album - Remastered', 'title word'],
  ['The Remasters', 'title word'],
  ['Album (Expanded)', 'title word'],
  ['Album: 10th Anniversary', 'title word'],
  ['AE_LIVE_LONDON', 'title word'],
  ['ＬＩＶＥ ２０２４', 'title word'],
  ['We Live Here', 'title word'],
  ['The Re‐Mix', 'title word'],
  ['Album Remixed', 'title word'],
  ['Album (Remixes)', 'title word'],
  ['A Christmas Album', 'title word'],
  ['Home for the Holidays', 'title word'],
  ['The Singles', 'title word'],
  ['Numanice (Ao Vivo)', 'title word'],
  ['En Vivo en Lima', 'title word'],
  ['Album (Special Edition)', 'edition mark'],
  ['Album: The Goddess Edition', 'edition mark'],
  ['Album (Édition limitée)', 'edition mark'],
  ['Album [Bonus Track Version]', 'edition mark'],
  ['Album (Bonus Version)', 'edition mark'],
  ['Album - Re-issue 2024', 'edition mark'],
  ['Album (Extended)', 'edition mark'],
  ['Album (The Instrumentals)', 'edition mark'],
  ['Album: The Instrumentals', 'edition mark'],
  ['Album [Redux]', 'edition mark'],
  ['Album (Director’s Cut)', 'edition mark'],
  ['Album - The Complete Edition (Original Soundtrack)', 'edition mark'],
])('"%s" is rejected for its %s', (title, reason) => {
  expect(getRejectionReason({title})).toBe(reason);
});

test.each([
  [{recordType: 'single'}, 'record type'],
  [{recordType: 'ep'}, 'record type'],
  [{recordType: 'compile'}, 'record type'],
  [{secondaryTypes: ['Soundtrack', 'Compilation']}, 'secondary type'],
  [{secondaryTypes: ['Live']}, 'secondary type'],
  [{secondaryTypes: ['Remix']}, 'secondary type'],
  [{secondaryTypes: ['Soundtrack']}, null],
  [{trackCount: 4, durationSec: 3000}, 'too short'],
  [{trackCount: 12, durationSec: 1499}, 'too short'],
  [{trackCount: 5, durationSec: 1500}, null],
  [{trackCount: 4, durationSec: 600, isPreRelease: true}, null],
])('%j has the rejection reason %s', (fields, reason) => {
  expect(getRejectionReason(fields)).toBe(reason);
});
