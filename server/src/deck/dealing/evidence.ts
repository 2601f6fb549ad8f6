import {MAX_DISTANCE} from '@tapedrop/contract';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import type {Taste} from './taste';

const SHELF_WEIGHT = 1;
const GENRE_WEIGHT = 0.2;
const FAME_WEIGHT = 3;

/** How much speaks for the listener liking an album. Only comparisons mean anything. */
export function evidenceFor(taste: Taste, album: IndexedAlbum): number {
  const {artist} = album;
  const shelfPaths =
    Number(taste.shelfArtists.has(artist)) +
    (taste.relatedToShelf.get(artist)?.weight ?? 0);
  const genreFit = album.genres.reduce(
    (sum, genre) => sum + (taste.genres.get(genre) ?? 0),
    0,
  );
  const nearness = 1 - taste.listener.distance / MAX_DISTANCE;
  return (
    (taste.pathsTo(artist) +
      SHELF_WEIGHT * shelfPaths +
      GENRE_WEIGHT * genreFit) *
    Math.exp(FAME_WEIGHT * nearness * taste.catalogue.artists.fameOf(artist))
  );
}
