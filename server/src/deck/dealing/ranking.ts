import type {ArtistSlot} from '../index/ArtistTable';
import type {AlbumSlot, IndexedAlbum} from '../index/CatalogueIndex';
import type {AlbumTest} from './eligibility';
import type {Taste} from './taste';

/** Taste is rounded up to this many grades, so that no deal sorts the catalogue. */
const GRADES = 4096;
const END = -1;

/** Every album's grade, by slot. Grade 0 has no link to the listener. */
function gradeAlbums(taste: Taste): Uint16Array {
  const {catalogue} = taste;
  const shared = new Uint8Array(catalogue.albumCount);
  for (const genre of taste.genres.keys()) {
    for (const album of catalogue.albumsIn(genre)) {
      shared[album]!++;
    }
  }
  const grades = new Uint16Array(catalogue.albumCount);
  for (let album = 0; album < grades.length; album++) {
    const paths = taste.paths.withShelf(catalogue.artistOf(album));
    const genreCount = catalogue.genreCountOf(album);
    grades[album] = Math.ceil(
      GRADES * taste.from(shared[album]!, genreCount, paths),
    );
  }
  return grades;
}

/** The linked albums of each grade in turn, best grade first. */
function* pilesOf(grades: Uint16Array, among?: readonly AlbumSlot[]) {
  const tops = new Int32Array(GRADES + 1).fill(END);
  const beneath = new Int32Array(grades.length);
  for (let i = 0; i < (among ?? grades).length; i++) {
    const album = among?.[i] ?? i;
    beneath[album] = tops[grades[album]!]!;
    tops[grades[album]!] = album;
  }
  for (let grade = GRADES; grade > 0; grade--) {
    const pile: AlbumSlot[] = [];
    for (let album = tops[grade]!; album !== END; album = beneath[album]!) {
      pile.push(album);
    }
    if (pile.length > 0) {
      yield pile;
    }
  }
}

/** The top of the ranking by taste, of one genre or of all: each artist's best album. */
export type Ranker = (depth: number, genre?: string) => IndexedAlbum[];

export function rankerFor(taste: Taste, admits: AlbumTest): Ranker {
  const {catalogue} = taste;
  const grades = gradeAlbums(taste);
  const breakTie = (a: IndexedAlbum, b: IndexedAlbum) =>
    catalogue.artists.fameOf(b.artist) - catalogue.artists.fameOf(a.artist) ||
    b.releaseDate.localeCompare(a.releaseDate) ||
    a.id - b.id;

  return (depth, genre) => {
    const among = genre === undefined ? undefined : catalogue.albumsIn(genre);
    const bestOf = new Map<ArtistSlot, IndexedAlbum>();
    for (const pile of pilesOf(grades, among)) {
      const albums = pile.map(album => catalogue.albumAt(album)).filter(admits);
      for (const album of albums.sort(breakTie)) {
        if (!bestOf.has(album.artist)) {
          bestOf.set(album.artist, album);
        }
      }
      if (bestOf.size >= depth) {
        break;
      }
    }
    return [...bestOf.values()].slice(0, depth);
  };
}
