import {createHash} from 'node:crypto';

const LIFETIME_SECONDS = 900;

// The seal only catches a link that was altered or re-encoded, so it needs no secret.
function tokenOf(path: string, expiry: number) {
  const claim = `exp=${expiry}~acl=${path}*~data=user_id=0,application_id=42`;
  return `hdnea=${claim}~hmac=${createHash('sha256').update(claim).digest('hex')}`;
}

/** A path and query in the form of Deezer's preview links. */
export function signClip(hash: string, now: Date): string {
  const path = `/api/1/1/${[...hash.slice(0, 3)].join('/')}/0/${hash}.wav`;
  const expiry = Math.floor(now.getTime() / 1000) + LIFETIME_SECONDS;
  return `${path}?${tokenOf(path, expiry)}`;
}

export function isClipLinkValid(link: string, now: Date): boolean {
  const [path = '', token] = link.split('?');
  const expiry = Number(/exp=(\d+)/.exec(link)?.[1]);
  return token === tokenOf(path, expiry) && now.getTime() <= expiry * 1000;
}
