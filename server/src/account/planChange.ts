import {
  MAX_FOLLOWS,
  MIN_FOLLOWS,
  MIN_GENRES,
  type Profile,
  type ProfileChange,
} from '@tapedrop/contract';
import {Refusal} from '../http/Refusal';

const PREFERENCES = [
  'service',
  'distance',
  'timezone',
  'notifyFriday',
  'analyticsConsent',
  'pushToken',
] as const;

interface ListChange {
  added: string[];
  removed: string[];
}

/** What a change really alters, once everything that was already so is left out. */
export interface ChangePlan {
  preferences: Pick<Profile, (typeof PREFERENCES)[number]>;
  follows: ListChange;
  genres: ListChange;
  changesAnything: boolean;
  changesDeck: boolean;
  completesOnboarding: boolean;
}

const compare = (before: Set<string>, after: Set<string>): ListChange => ({
  added: [...after].filter(entry => !before.has(entry)),
  removed: [...before].filter(entry => !after.has(entry)),
});

const differs = ({added, removed}: ListChange) =>
  added.length + removed.length > 0;

function followsAfter(before: Set<string>, {follow, unfollow}: ProfileChange) {
  if (!follow && !unfollow) {
    return before;
  }
  const leaving = new Set(unfollow);
  const torn = follow?.find(id => leaving.has(id));
  if (torn) {
    throw new Refusal(
      'invalid_request',
      `Artist ${torn} is in both follow and unfollow`,
    );
  }
  const after = new Set(
    [...before, ...(follow ?? [])].filter(id => !leaving.has(id)),
  );
  if (after.size < MIN_FOLLOWS) {
    throw new Refusal(
      'too_few_artists',
      `Follow at least ${MIN_FOLLOWS} artists`,
    );
  }
  if (after.size > MAX_FOLLOWS) {
    throw new Refusal(
      'too_many_artists',
      `Follow at most ${MAX_FOLLOWS} artists`,
    );
  }
  return after;
}

export function planChange(before: Profile, change: ProfileChange): ChangePlan {
  const followedBefore = new Set(before.artists.map(artist => artist.id));
  const followed = followsAfter(followedBefore, change);
  const after = {...before, ...change};
  const follows = compare(followedBefore, followed);
  const genres = compare(new Set(before.genres), new Set(after.genres));
  const changesDeck =
    after.distance !== before.distance || differs(follows) || differs(genres);

  return {
    preferences: after,
    follows,
    genres,
    changesDeck,
    changesAnything:
      changesDeck || PREFERENCES.some(field => after[field] !== before[field]),
    completesOnboarding:
      !before.onboarded &&
      after.service !== null &&
      after.genres.length >= MIN_GENRES &&
      followed.size >= MIN_FOLLOWS,
  };
}
