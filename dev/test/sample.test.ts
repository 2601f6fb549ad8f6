import {shiftDate} from '../../server/src/calendar';
import {ONBOARDING_GENRES} from '../../server/src/catalogue/genres';
import {rejectionOf} from '../../server/src/catalogue/rules/albumFilter';
import {catalogueArtistSchema} from '../outside/catalogue';
import {generateSample} from '../sample';

const TODAY = '2027-01-07';
const sample = generateSample(TODAY);

const albumsOf = catalogue => catalogue.flatMap(artist => artist.albums);
const dealable = albumsOf(sample).filter(
  album =>
    album.releaseDate > '2023-01-07' &&
    rejectionOf({recordType: 'album', ...album}) === null,
);

test('the sample is a valid catalogue of over 1,500 albums that can be dealt', () => {
  expect(catalogueArtistSchema.array().safeParse(sample).error).toBeUndefined();
  expect(dealable.length).toBeGreaterThan(1500);
});

test('every onboarding genre has artists with recent albums', () => {
  const thin = ONBOARDING_GENRES.filter(
    genre => dealable.filter(album => album.genres[0] === genre).length < 20,
  );
  expect(thin).toEqual([]);
});

test('it has the albums that screens find hard', () => {
  expect(dealable.some(album => album.title.length === 90)).toBe(true);
  expect(dealable.some(album => /\p{sc=Katakana}/u.test(album.title))).toBe(
    true,
  );
  expect(dealable.some(album => album.previewTracks?.length === 0)).toBe(true);
});

test('a later day keeps every album in its place, and adds some each Friday', () => {
  const later = generateSample('2027-03-19', TODAY);
  const listing = ({title, releaseDate}) => `${title} ${releaseDate}`;
  const stillListed = later.flatMap(({albums}, n) =>
    albums.slice(0, sample[n].albums.length),
  );
  expect(stillListed.map(listing)).toEqual(albumsOf(sample).map(listing));
  expect(stillListed.filter(album => album.availableTrackCount)).toEqual([]);

  const fridays = Array.from({length: 11}, (_, n) =>
    shiftDate(TODAY, 1 + 7 * n),
  );
  expect(albumsOf(later).map(album => album.releaseDate)).toEqual(
    expect.arrayContaining(fridays),
  );
});
