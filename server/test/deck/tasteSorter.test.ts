import {intersection, range, union, windowed} from 'es-toolkit';
import fc from 'fast-check';
import {computeTaste, TasteSorter} from '../../src/deck/dealing/albumTaste';
import {PathWeights} from '../../src/deck/dealing/PathWeights';
import {createMemoryCatalogue} from './memoryCatalogue';

const GENRES = range(10).map(index => `genre ${index}`);
const QUANTISATION_ERROR = 1 / 4096;

const genresArbitrary = fc.subarray(GENRES);
const albumsArbitrary = fc.array(
  fc.record({
    genres: genresArbitrary,
    pathWeight: fc.constantFrom(0, 0, 0, 0.125, 1, 5),
  }),
  {maxLength: 60, size: 'max'},
);

/** The indexes of `albums`, in the order that the sorter yields them. */
function sortAlbums(albums, listenerGenres) {
  const {index: catalogue, addAlbum} = createMemoryCatalogue();
  const pathWeights = new PathWeights(albums.length);
  albums.forEach(({genres, pathWeight}, slot) => {
    addAlbum(genres);
    if (pathWeight > 0) {
      pathWeights.addPath(catalogue.artistOf(slot), pathWeight);
    }
  });
  const genres = new Map(listenerGenres.map(genre => [genre, 1]));
  return [
    ...new TasteSorter({catalogue, genres}, pathWeights).iterateBuckets(),
  ].flat();
}

test('the lazy sort yields every linked album once, in descending order of taste', () => {
  fc.assert(
    fc.property(albumsArbitrary, genresArbitrary, (albums, listenerGenres) => {
      const tastes = albums.map(({genres, pathWeight}) =>
        computeTaste(
          intersection(genres, listenerGenres).length,
          union(genres, listenerGenres).length,
          pathWeight,
        ),
      );
      const slots = sortAlbums(albums, listenerGenres);

      expect(slots.toSorted((a, b) => a - b)).toEqual(
        range(albums.length).filter(slot => tastes[slot] > 0),
      );
      const inversions = windowed(slots, 2).filter(
        ([earlier, later]) =>
          tastes[later] - tastes[earlier] > QUANTISATION_ERROR,
      );
      expect(inversions).toEqual([]);
    }),
    {seed: 3},
  );
});
