import {createAppStores} from '../../src/stores/appStores';
import {createWorld} from './world';

export const settle = (milliseconds = 0) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** The app's stores with no screens. `app.deck`, `app.shelf` and so on give each store's present state. */
export async function startStores(world = createWorld()) {
  let stores;
  let stop;

  async function restart() {
    await settle();
    stop?.();
    await settle();
    stores = createAppStores(world.phone.ports);
    stop = stores.start();
    await settle();
  }

  const app = new Proxy(
    {},
    {
      get: (_, name) =>
        (stores[name] ?? app.session.listener.stores[name]).getState(),
    },
  );

  await restart();
  return {
    ...world,
    app,
    restart,
    top: () => app.deck.cards[0]?.album.title,
    shelved: () => app.shelf.items.map(item => item.album.title),
    swipe: action => app.swipes.swipe(app.deck.cards[0]?.album.id, action),
    message: () => app.toast.current?.message,
  };
}
