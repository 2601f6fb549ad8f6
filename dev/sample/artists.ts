import {ONBOARDING_GENRES} from '../../server/src/catalogue/genres';
import {diceOf} from '../dice';
import type {CatalogueArtist} from '../outside/catalogue';
import {inventBand, inventPerson} from './names';

export type SampleArtist = CatalogueArtist &
  Required<Omit<CatalogueArtist, 'disambiguation'>>;

export const HOME_GENRE = 'shoegaze';
export const SUGGESTED_ARTISTS = [
  'Glass Harbour',
  'Velvet Static',
  'The Quiet Hours',
];

/** The home scene's first bands and people. Person n plays in band n. */
const HOME_BANDS = [
  ...SUGGESTED_ARTISTS,
  'Paper Lanterns',
  'North Parade',
  '雨の図書館',
];
const HOME_PEOPLE = ['Ada Marlow', 'Orla Finch'];

interface Scene {
  bands: SampleArtist[];
  people: SampleArtist[];
}

const everyoneIn = ({bands, people}: Scene) => [...bands, ...people];

/** Counts round a list in either direction. */
export const inTurn = <T>(items: T[], turn: number): T =>
  items.at(turn % items.length)!;

function linkBands({bands, people}: Scene) {
  people.forEach((person, n) => {
    person.links.push(
      {type: 'member of band', to: inTurn(bands, n).id},
      n % 3 === 2
        ? {type: 'supporting musician', to: inTurn(bands, n - 2).id}
        : {type: 'member of band', to: inTurn(bands, -n - 1).id, ended: n > 3},
    );
  });
  inTurn(bands, -3).links.push({type: 'subgroup', to: inTurn(bands, 2).id});
  inTurn(people, 1).links.push({type: 'is person', to: inTurn(bands, -6).id});
}

/** The same artists, under the same ids, on every call. They have no albums yet. */
export function inventArtists(): SampleArtist[] {
  const dice = diceOf('artists');
  const artists: SampleArtist[] = [];
  const taken = new Set([...HOME_BANDS, ...HOME_PEOPLE]);

  function namesOf(count: number, invent: typeof inventBand) {
    const names: string[] = [];
    while (names.length < count) {
      const name = invent(dice);
      if (!taken.has(name)) {
        taken.add(name);
        names.push(name);
      }
    }
    return names;
  }

  function add(name: string, genres: string[]) {
    const id = artists.length + 1;
    const fans = Math.round(10 ** (dice.between(2300, 5600) / 1000));
    artists.push({id, name, genres, fans, similar: [], links: [], albums: []});
    return inTurn(artists, -1);
  }

  // The genres stand with their kin side by side, so neighbouring scenes overlap.
  const scenes = ONBOARDING_GENRES.map((genre, place, genres): Scene => {
    const join = (name: string) => {
      const near = genres[place + dice.pick([-1, 1])] ?? genre;
      const far = genres[place + dice.between(-3, 3)] ?? genre;
      return add(name, [...new Set([genre, near, far])]);
    };
    const isHome = genre === HOME_GENRE;
    const bands = isHome
      ? [...HOME_BANDS, ...namesOf(22, inventBand)]
      : namesOf(11, inventBand);
    const people = isHome
      ? [...HOME_PEOPLE, ...namesOf(3, inventPerson)]
      : namesOf(5, inventPerson);
    return {bands: bands.map(join), people: people.map(join)};
  });

  scenes.forEach((scene, place) => {
    linkBands(scene);
    const neighbours = [-2, -1, 1, 2].flatMap(
      step => scenes[place + step] ?? [],
    );
    for (const artist of everyoneIn(scene)) {
      const sharesGenre = (other: SampleArtist) =>
        other.genres.some(genre => artist.genres.includes(genre));
      artist.similar = [
        ...dice.shuffle(everyoneIn(scene)).slice(0, 12),
        ...dice.shuffle(neighbours.flatMap(everyoneIn).filter(sharesGenre)),
      ]
        .filter(other => other !== artist)
        .slice(0, 20)
        .map(other => other.id);
    }
  });

  add('Vega', ['techno']).disambiguation = 'Berlin producer';
  add('Vega', ['folk']).disambiguation = 'Spanish singer';
  return artists;
}
