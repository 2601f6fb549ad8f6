import {diceOf} from '../dice';
import type {CatalogueAlbum} from '../outside/catalogue';
import {inTurn, SUGGESTED_ARTISTS, type SampleArtist} from './artists';

/** An album before it has a date: it comes out `weeksAhead` of the Friday on which it is listed. */
export interface Listing extends Partial<CatalogueAlbum> {
  artist: SampleArtist;
  weeksAhead?: number;
  /** Follows the invented title. */
  suffix?: string;
}
type Details = Omit<Listing, 'artist'>;

const ALBUMS_A_WEEK = 13;
const PRE_RELEASE = {weeksAhead: 5, trackCount: 11, availableTrackCount: 4};

/** One of each kind that the album filter must turn away. */
const REJECTS: Details[] = [
  {recordType: 'single'},
  {recordType: 'ep'},
  {recordType: 'compile'},
  {suffix: ' (Deluxe Edition)', trackCount: 31},
  {suffix: ' (Remastered)'},
  {suffix: ': The Remixes', secondaryTypes: ['Remix']},
  {suffix: ' at the Roundhouse', secondaryTypes: ['Live']},
  {suffix: ' for Christmas'},
  {trackCount: 6, trackSeconds: 140},
];

/** The home scene's own titles, by week. */
const FIXTURES: [week: number, artist: string, album: Details][] = [
  [-110, 'Orla Finch', {title: 'Kiln'}],
  [-60, 'Paper Lanterns', {title: 'Slow Weather', trackCount: 11}],
  [-40, 'North Parade', {title: 'Field Notes', previewTracks: []}],
  [-30, '雨の図書館', {title: '夜明けのカセットテープ'}],
  [
    -20,
    'North Parade',
    {
      title:
        'Everything We Meant to Say on the Last Ferry Home Before the Harbour Lights Went Out Again',
    },
  ],
  [0, 'Glass Harbour', {title: 'Night Bus Home'}],
  [0, 'Glass Harbour', {title: 'Night Bus Home (Deluxe Edition)'}],
  [0, 'Ada Marlow', {title: 'Second Summer'}],
  [0, 'The Quiet Hours', {title: 'Low Tide Radio'}],
  [
    0,
    'The Quiet Hours',
    {title: 'First Light', firstReleaseDate: '2009-04-06'},
  ],
  [0, 'Velvet Static', {title: 'Pylon Songs', ...PRE_RELEASE}],
  [0, 'Velvet Static', {title: 'Pylon', recordType: 'single'}],
];

/** Gives what is listed in each week, counted from the sample's first Friday. */
export function planListings(
  artists: SampleArtist[],
): (week: number) => Listing[] {
  const named = (name: string) => artists.find(each => each.name === name)!;
  const suggested = SUGGESTED_ARTISTS.map(named);
  const connected = artists.filter(({links}) =>
    links.some(link => suggested.some(band => band.id === link.to)),
  );
  const rota = diceOf('rota').shuffle(artists);

  // Whenever a listener joins, the suggested artists' drop has a "via" album and a pre-release.
  const homeNews = (week: number): Listing[] =>
    week === -1 || week > 0
      ? [
          {artist: inTurn(connected, week + 1)},
          ...(week > 0
            ? [{artist: inTurn(suggested, week + 1), ...PRE_RELEASE}]
            : []),
        ]
      : [];

  return week => [
    ...FIXTURES.filter(([when]) => when === week).map(([, name, album]) => ({
      artist: named(name),
      ...album,
    })),
    ...homeNews(week),
    ...Array.from({length: ALBUMS_A_WEEK}, (_, slot) => ({
      artist: inTurn(rota, week * ALBUMS_A_WEEK + slot),
      ...(slot === 0 && PRE_RELEASE),
    })),
    {artist: diceOf(`reject ${week}`).pick(artists), ...inTurn(REJECTS, week)},
  ];
}
