import {MIN_GENRES, type Profile} from '@tapedrop/contract';

export const STEPS = ['ServiceStep', 'GenresStep', 'ArtistsStep'] as const;
export type Step = (typeof STEPS)[number];

export function firstOpenStep({service, genres}: Profile): Step {
  if (!service) {
    return 'ServiceStep';
  }
  return genres.length < MIN_GENRES ? 'GenresStep' : 'ArtistsStep';
}
