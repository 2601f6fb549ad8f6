import {md5} from '../../dice';

/** `merged` is an artist's former MBID, which redirects to the present one. */
type Kind = 'artist' | 'merged' | 'release-group' | 'release' | 'url' | 'term';

/** A made-up MBID. A numeric key stands in its last group, so a lookup needs no index. */
export function mbidOf(kind: Kind, key: number | string): string {
  const hash = md5(`${kind} ${key}`);
  const last = typeof key === 'number' ? key.toString(16) : hash.slice(-12);
  return hash.replace(
    /^(.{8})(.{4})(.{3})(.{3}).*/,
    `$1-$2-4$3-8$4-${last.padStart(12, '0')}`,
  );
}

export const keyOf = (mbid: string): number => parseInt(mbid.slice(-12), 16);
