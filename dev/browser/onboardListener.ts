import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Session} from '@tapedrop/contract';
import {createBackendService} from '../../src/services/BackendService';
import type {ListenerBackend} from '../../src/types/backend';
import {HOME_GENRE, SUGGESTED_ARTISTS} from '../sample/artists';
import type {Stack} from '../stack';

const POLL_MS = 200;

export interface OnboardedListener {
  session: Session;
  /** The API, called as this listener. */
  api: ListenerBackend;
}

/** Signs a new listener up with the sample's suggested taste, and waits until their deck is built. */
export async function onboardListener({
  apiUrl,
  inbox,
}: Stack): Promise<OnboardedListener> {
  const backend = createBackendService(apiUrl);
  const email = `${randomUUID()}@tapedrop.test`;
  await backend.requestCode(email);
  const [code = ''] = inbox.newestMailTo(email)?.text.match(/\d{8}/) ?? [];
  const session = await backend.verifyCode(email, code);
  const api = backend.signedInWith(session.token, () => {});

  const matches = await Promise.all(SUGGESTED_ARTISTS.map(api.searchArtists));
  await api.changeProfile({
    service: 'spotify',
    genres: [HOME_GENRE],
    follow: matches.flatMap(({artists}) => artists[0]?.id ?? []),
  });
  while ((await api.getDeck()).building) {
    await sleep(POLL_MS);
  }
  return {session, api};
}
