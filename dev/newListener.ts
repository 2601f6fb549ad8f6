import {randomUUID} from 'node:crypto';
import type {Session} from '@tapedrop/contract';
import {createBackendService} from '../src/services/BackendService';
import type {ListenerBackend} from '../src/types/backend';
import type {Inbox} from './outside/inbox';
import {HOME_GENRE, SUGGESTED_ARTISTS} from './sample/artists';

export interface NewListener {
  session: Session;
  /** The API, called as this listener. */
  api: ListenerBackend;
  pressDone(): Promise<unknown>;
}

/** Signs up and searches for each artist through the app's own client, as onboarding does. */
export async function newListener(
  {apiUrl, inbox}: {apiUrl: string; inbox: Inbox},
  {genres = [HOME_GENRE], artistNames = SUGGESTED_ARTISTS} = {},
): Promise<NewListener> {
  const backend = createBackendService(apiUrl);
  const email = `${randomUUID()}@tapedrop.test`;
  await backend.requestCode(email);
  const [code = ''] = inbox.newestMailTo(email)?.text.match(/\d{8}/) ?? [];
  const session = await backend.verifyCode(email, code);
  const api = backend.signedInWith(session.token, () => {});

  const matches = await Promise.all(artistNames.map(api.searchArtists));
  const follow = matches.flatMap(({artists}) => artists[0]?.id ?? []);
  return {
    session,
    api,
    pressDone: () => api.changeProfile({service: 'spotify', genres, follow}),
  };
}
