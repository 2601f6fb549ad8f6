import {pressPointer} from '../dev/browser/pressPointer';
import {waitUntil} from '../server/test/support/waitUntil';
import {
  getTopCard,
  openDeck,
  pressButton,
  stubDeckCards,
  waitForTopCard,
} from './support/deck';
import {setUpPhones} from './support/phones';

const phones = setUpPhones();

const waitForDeckAtDistance = (api, distance) =>
  waitUntil(async () => {
    const deck = await api.getDeck();
    expect(deck.distance).toBe(distance);
    return deck;
  });

test.each(['mouse', 'touch'])(
  'with %s input the slider commits on release',
  async pointerType => {
    const {page, api} = await openDeck(phones, {
      hasTouch: pointerType === 'touch',
    });
    const pointer = await pressPointer(page.getByRole('slider'), pointerType);
    await pointer.moveHorizontally(130, 200);
    await page.getByText('Distance 90').waitFor();
    expect((await api.getProfile()).distance).toBe(20);

    await pointer.release();
    const {cards} = await waitForDeckAtDistance(api, 90);
    await waitForTopCard(page, cards[0]);
  },
);

test('a tap on the centre of the slider sets the distance to 50', async () => {
  const {page, api} = await openDeck(phones);
  await page.getByRole('slider').click();
  await waitForDeckAtDistance(api, 50);
});

test('case 23: a card dated 2027-01-01 shows 2027 in Los Angeles', async () => {
  const {page, cards} = await openDeck(phones, {
    timezoneId: 'America/Los_Angeles',
  });
  const album = {...cards[1].album, releaseDate: '2027-01-01'};
  await stubDeckCards(page, [{...cards[1], album}]);
  expect(
    await getTopCard(page)
      .getByText(/ tracks$/)
      .textContent(),
  ).toMatch(/^2027 /);
});

test("the Why sheet names the genre or artist of each of the server's reasons", async () => {
  const {page, cards} = await openDeck(phones);
  await pressButton(page, /^Why/);
  const sheetText = await page.getByRole('dialog').textContent();
  for (const {artist, genre} of cards[0].reasons) {
    expect(sheetText).toContain(genre ?? artist.name);
  }
});

test('a tap on the backdrop closes the Why sheet', async () => {
  const {page} = await openDeck(phones);
  await pressButton(page, /^Why/);
  await page.getByRole('dialog').click({position: {x: 195, y: 20}});
  await page.getByRole('dialog').waitFor({state: 'detached'});
});
