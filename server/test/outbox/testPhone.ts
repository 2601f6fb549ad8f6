import {createMemoryPhone} from '../../../dev/memory/memoryPhone';
import {createAppStores} from '../../../src/stores/appStores';
import {letAppRun} from './scriptedNetwork';

/** The app's real stores and outbox on a phone whose storage outlives restarts. */
export function createTestPhone(backend) {
  const phone = createMemoryPhone(backend);
  const {newUuid} = phone.ports.device;
  const editsMade = [];
  let app;
  let stopApp = () => {};

  // Each edit takes one UUID, so this sees every edit before the outbox does.
  phone.ports.device.newUuid = () => {
    editsMade.push({id: newUuid(), userId: phone.session.userId});
    return editsMade.at(-1).id;
  };

  const session = () => app.session.getState();

  async function stop() {
    stopApp();
    await letAppRun();
  }

  return {
    editsMade,
    session,
    stop,
    keychain: () => phone.session,
    store: name => session().listener?.stores[name].getState(),

    async restart() {
      await stop();
      app = createAppStores(phone.ports);
      stopApp = app.start();
      await letAppRun();
    },
  };
}
