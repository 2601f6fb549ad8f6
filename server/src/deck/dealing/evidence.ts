import {MAX_DISTANCE} from '@tapedrop/contract';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {rarityOf} from './genres';
import type {Taste} from './taste';

/** What a point of genre fit is worth, in paths. */
const FIT_AS_PATHS = 0.03;
// Both boosts are at full strength at "My sound", and gone at "Discovery".
const FIT_BOOST = 0.3;
const FAME_BOOST = 2.5;

/** How much speaks for the listener liking an album. Only comparisons mean anything. */
export function evidenceFor(taste: Taste): (album: IndexedAlbum) => number {
  const {catalogue, listener} = taste;
  const nearness = 1 - listener.distance / MAX_DISTANCE;
  const fits = new Map(
    [...taste.genres].map(([genre, weight]) => [
      genre,
      weight * rarityOf(catalogue, genre),
    ]),
  );
  return ({artist, genres}) => {
    const fit = genres.reduce((sum, genre) => sum + (fits.get(genre) ?? 0), 0);
    const boost =
      FIT_BOOST * fit + FAME_BOOST * catalogue.artists.fameOf(artist);
    return (
      (taste.paths.withShelf(artist) + FIT_AS_PATHS * fit) *
      Math.exp(nearness * boost)
    );
  };
}
