import {HOME_GENRE, SUGGESTED_ARTISTS} from '../dev/sample/artists';
import {setUpPhones} from './support/phones';

const EMAIL = 'ada@tapedrop.test';

const phones = setUpPhones();
let page;

const control = (role, name) => page.getByRole(role, {name, exact: true});
const tap = (name, role = 'button') => control(role, name).click();
const fill = (label, text) => control('textbox', label).fill(text);
const see = text =>
  page.getByText(text).filter({visible: true}).first().waitFor();

const openedLinks = () => page.evaluate(() => window.openedLinks);

function interceptLinks() {
  window.openedLinks = [];
  window.open = link => window.openedLinks.push(decodeURIComponent(link));
}

async function closeSheetWith(name) {
  await tap(name);
  await control('button', name).waitFor({state: 'detached'});
}

async function signIn() {
  await tap('Sign in with e-mail');
  await fill('E-mail address', EMAIL);
  await page.keyboard.press('Enter');
  await see('Check your mail');
  const [code] = phones.stack().inbox.newestMailTo(EMAIL).text.match(/\d{8}/);
  await fill('8-digit code', `${code.slice(0, 4)} ${code.slice(4)}`);
}

async function pickTaste() {
  await tap('Spotify', 'radio');
  await tap('Next');
  await tap(HOME_GENRE, 'checkbox');
  await tap('Next');
  for (const name of SUGGESTED_ARTISTS) {
    await see('Pick at least 3');
    await fill('Add an artist', name.toLowerCase());
    await tap(new RegExp(`^${name},`));
  }
  await tap('Done');
}

async function keepTopCard() {
  const why = control('button', /^Why .+\?$/);
  const label = await why.getAttribute('aria-label');
  await why.click();
  await see('Why this tape?');
  await closeSheetWith('Close');
  await tap('Keep');
  return label.slice('Why '.length, -1);
}

async function openFromShelf(title) {
  await tap('Shelf', 'tab');
  await tap(`Options for ${title}`);
  await closeSheetWith('Mark as listened');
  await tap(/, Listened$/);
  await tap('Open in Spotify');
  await tap('Back');
}

async function keepFromFriday() {
  await tap('Friday', 'tab');
  await control('button', /^Pylon Songs.*Pre-release/).waitFor();
  await control('button', /^Second Summer.*via Glass Harbour/).waitFor();
  await tap(/^Night Bus Home/);
  await control('button', /^Play preview of/)
    .first()
    .click();
  await page.waitForFunction(
    () => document.querySelector('audio')?.currentTime > 0,
  );
  await tap('Keep');
  await tap('Back');
  await page.waitForFunction(() => document.querySelector('audio').paused);
}

async function visitSettings() {
  await tap('Settings', 'tab');
  await tap('Artists, Following 3');
  await see(/Members:.*Ada Marlow/);
  await tap('Back');
  await tap(`Genres, ${HOME_GENRE}`);
  await tap('slowcore', 'checkbox');
  await tap('Save');
  await see(`${HOME_GENRE}, slowcore`);
  await tap('Listening service, Spotify');
  await tap('YouTube Music', 'radio');
}

async function openNextFridayNotice() {
  await phones.stack().runFriday();
  const notice = control('button', /new albums? (is|are) in$/);
  const [count] = (await notice.textContent()).match(/\d+/);
  await notice.click();
  await see(`· ${count} new album`);
}

async function deleteAccount() {
  await tap('Settings', 'tab');
  await tap('Delete account');
  await tap('Delete my account');
  await see('Sign in with e-mail');
}

test('a newcomer goes from Welcome to a kept album, and on through every screen', async () => {
  const {db} = phones.stack().context;
  page = await phones.open({
    timezoneId: 'America/Los_Angeles',
    beforeApp: interceptLinks,
  });
  expect(await openedLinks()).toEqual([]);
  await signIn();
  await pickTaste();

  const title = await keepTopCard();
  await openFromShelf(title);
  const [link] = await openedLinks();
  expect(link).toContain('https://open.spotify.com/search/');
  expect(link).toContain(title);

  await keepFromFriday();
  await visitSettings();
  await openNextFridayNotice();
  const {rows} = await db.query(
    `select title, source, listened_at is not null as listened, service, timezone
       from shelf_items join albums on albums.id = album_id join users on users.id = user_id
       order by sequence`,
  );
  const listener = {service: 'youtube', timezone: 'America/Los_Angeles'};
  expect(rows).toEqual([
    {...listener, title, source: 'deck', listened: true},
    {...listener, title: 'Night Bus Home', source: 'friday', listened: false},
  ]);

  await deleteAccount();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect((await db.query('table users')).rows).toEqual([]);
});
