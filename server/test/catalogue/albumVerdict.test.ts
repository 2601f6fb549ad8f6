import {verdictOn} from '../../src/catalogue/rules/albumVerdict';

const createGroup = (mbid, firstReleaseDate, fields = {}) => ({
  mbid,
  firstReleaseDate,
  artistMbids: ['vega'],
  artistNames: ['Vega'],
  secondaryTypes: [],
  genres: [],
  ...fields,
});

const getVerdict = fields =>
  verdictOn(
    {
      title: 'Vega',
      recordType: 'album',
      releaseDate: '2027-01-08',
      trackCount: 10,
      availableTrackCount: 10,
      durationSec: 2400,
      genres: ['rock'],
      seenComplete: true,
      seenAsPreRelease: false,
      withdrawn: false,
      artist: {name: 'Vega', mbid: 'vega', genres: []},
      groups: [],
      namesakeDates: [],
      ...fields,
    },
    '2027-01-07',
  );

test.each([
  ['2009-03-02', '2009-03-02'],
  ['2009', '2009-01-01'],
  ['2026-12', '2026-12-01'],
  ['2027', '2027-01-08'],
  ['2027-01', '2027-01-08'],
  ['2027-02-05', '2027-01-08'],
  [null, '2027-01-08'],
])(
  'the first release date %s resolves to %s',
  (firstReleaseDate, releaseDate) => {
    expect(
      getVerdict({groups: [createGroup('a', firstReleaseDate)]}),
    ).toMatchObject({releaseDate});
  },
);

test.each([
  ['is incomplete', {availableTrackCount: 2, seenComplete: false}],
  ['was a pre-release', {seenAsPreRelease: true}],
])('a postponed album that %s keeps Deezer’s date', (_description, fields) => {
  const groups = [createGroup('a', '2026-11-06')];
  expect(getVerdict({...fields, groups}).releaseDate).toBe('2027-01-08');
});

test('an announced reissue is not a pre-release', () => {
  const groups = [createGroup('a', '1994-05-02')];
  expect(
    getVerdict({availableTrackCount: 2, seenComplete: false, groups}),
  ).toMatchObject({releaseDate: '1994-05-02', isPreRelease: false});
});

test('each self-titled album gets the release group nearest its date', () => {
  const groups = [
    createGroup('old', '1994-05-10'),
    createGroup('new', '2027-01-08'),
  ];
  expect(getVerdict({groups}).releaseGroupMbid).toBe('new');
  expect(getVerdict({groups, releaseDate: '1994-05-10'}).releaseGroupMbid).toBe(
    'old',
  );
});

test('a new self-titled album does not take the date of the old one', () => {
  expect(
    getVerdict({
      groups: [createGroup('old', '1994')],
      namesakeDates: ['1994-05-10'],
    }),
  ).toMatchObject({releaseGroupMbid: null, releaseDate: '2027-01-08'});
});

test('a self-titled release group of another artist with the same name is ignored', () => {
  const groups = [
    createGroup('theirs', '1994', {artistMbids: ['another vega']}),
  ];
  expect(getVerdict({groups}).releaseGroupMbid).toBeNull();
});

test.each([
  {groupGenres: ['shoegaze'], artistGenres: ['emo'], expected: ['shoegaze']},
  {groupGenres: [], artistGenres: ['emo'], expected: []},
  {groupGenres: [], artistGenres: [], expected: ['rock']},
])(
  'Deezer’s genre is the last fallback: $groupGenres and $artistGenres give $expected',
  ({groupGenres, artistGenres, expected}) => {
    const artist = {name: 'Vega', mbid: 'vega', genres: artistGenres};
    const groups = [createGroup('a', '2027', {genres: groupGenres})];
    expect(getVerdict({artist, groups}).genres).toEqual(expected);
  },
);
