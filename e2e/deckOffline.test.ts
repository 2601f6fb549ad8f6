import {
  openDeck,
  pressButton,
  waitForShelf,
  waitForTopCard,
} from './support/deck';
import {setUpPhones} from './support/phones';

const phones = setUpPhones();

test('unsent swipes persist across a reload and sync on reconnect', async () => {
  const {page, api, cards} = await openDeck(phones);
  const {apiFaults} = phones.stack();
  // Unlike setOffline, this fault lets the page itself load, as an installed app does.
  apiFaults.add('lostRequests');
  await pressButton(page, 'Keep');
  await pressButton(page, 'Skip');
  await page.reload();
  await waitForTopCard(page, cards[2]);

  await page.context().setOffline(true);
  await page.getByText('Offline', {exact: true}).waitFor();
  apiFaults.clear();
  await page.context().setOffline(false);
  await waitForShelf(api, [cards[0]]);
});

test('a request with no response times out, and the cached deck stays', async () => {
  const {page, cards} = await openDeck(phones);
  phones.stack().apiFaults.add('silent');
  await page.reload();
  await page.getByLabel('Updating the deck').waitFor();
  await page.getByText('No signal').waitFor();
  await waitForTopCard(page, cards[0]);
});
