import {createMemoryBackend} from '../../dev/memory/memoryBackend';
import {createMemoryPhone} from '../../dev/memory/memoryPhone';

/** An in-memory server holding `data`, and a phone that is signed in to it. */
export function createWorld({signedIn = true, ...data} = {}) {
  const server = createMemoryBackend(data);
  const phone = createMemoryPhone(server.backend);
  phone.ports.analytics = {track: event => server.analyticsEvents.push(event)};
  phone.session = signedIn ? server.session() : null;

  return {
    server,
    phone,
    goOffline() {
      server.fail('everything', 'unreachable');
      phone.setOnline(false);
    },
    goOnline() {
      server.mend();
      phone.setOnline(true);
    },
  };
}
