import {waitUntil} from '../../server/test/support/waitUntil';

export const getTopCard = page => page.getByTestId('top-card');

export const pressButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();

export const waitForTopCard = (page, {album}) =>
  getTopCard(page)
    .getByRole('heading', {name: album.title, exact: true})
    .waitFor();

/** Opens the Deck of a new listener. `cards` are the cards that the server dealt. */
export async function openDeck(phones, pageOptions) {
  const {page, api} = await phones.openOnboarded(pageOptions);
  const {cards} = await api.getDeck();
  await waitForTopCard(page, cards[0]);
  return {page, api, cards};
}

/** Reloads the app with `cards` substituted into each response to GET /deck. */
export async function stubDeckCards(page, cards) {
  await page.route('**/deck', async route => {
    const response = await route.fetch();
    await route.fulfill({json: {...(await response.json()), cards}});
  });
  await page.reload();
  await waitForTopCard(page, cards[0]);
}

export const getTopTransform = page =>
  getTopCard(page).evaluate(card => {
    const matrix = new DOMMatrix(getComputedStyle(card).transform);
    return {offsetX: matrix.e, rotation: Math.atan2(matrix.b, matrix.a)};
  });

const getAlbumIds = items => items.map(({album}) => album.id);

/** Waits until the server's shelf holds exactly the albums of `expectedCards`, in order. */
export const waitForShelf = (api, expectedCards) =>
  waitUntil(async () => {
    const {items} = await api.getShelf();
    expect(getAlbumIds(items)).toEqual(getAlbumIds(expectedCards));
  });
