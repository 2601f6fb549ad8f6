import {screen} from '@testing-library/react-native';
import {NEW_PROFILE} from '../../dev/memory/memoryData';
import {Failure} from '../../src/services/Failure';
import {fill, tap} from '../support/gestures';
import {renderApp, restartApp} from '../support/renderApp';
import {createWorld} from '../support/world';

const AT_GENRES = {...NEW_PROFILE, service: 'apple'};
const AT_ARTISTS = {...AT_GENRES, genres: ['jazz']};
const THREE = ['Glass Harbour', 'Velvet Static', 'The Quiet Hours'];

const key = name => screen.getByRole('button', {name});

async function pickArtists(names) {
  for (const name of names) {
    await fill('Add an artist', name);
    await tap(name);
  }
}

test('each step is saved as it ends, and Done leads to the Deck', async () => {
  const {server, phone} = await renderApp(createWorld({profile: NEW_PROFILE}));
  expect(key('Next')).toBeDisabled();
  await tap('Apple Music', 'radio');
  await tap('Next');
  expect(key('Next')).toBeDisabled();
  await tap('shoegaze', 'checkbox');
  await tap('Next');
  await pickArtists(THREE);
  expect(phone.permission).toBe('undecided');
  phone.timezone = 'Asia/Tokyo';
  await tap('Done');

  expect(server.requestsTo('changeProfile').flat()).toEqual([
    {service: 'apple'},
    {genres: ['shoegaze']},
    {follow: ['3', '2', '1'], timezone: 'Asia/Tokyo'},
  ]);
  expect(key('Skip')).toBeOnTheScreen();
  expect(phone.permission).toBe('granted');
  expect(phone.backgroundTaskScheduled).toBe(true);
});

test('acceptance check 1: onboarding minimum', async () => {
  const {server} = await renderApp(createWorld({profile: AT_ARTISTS}));
  await pickArtists(['Glass Harbour', 'Velvet Static', 'Glass Harbour']);
  await tap('Done');

  expect(key('Done')).toBeDisabled();
  expect(screen.getByText('Pick at least 3')).toBeOnTheScreen();
  expect(server.requestsTo('changeProfile')).toEqual([]);

  await pickArtists(['Ada Marlow']);
  expect(key('Done')).toBeEnabled();
  await tap('Remove Glass Harbour');
  expect(key('Done')).toBeDisabled();
});

test('Back on the first step signs out', async () => {
  const {phone} = await renderApp(createWorld({profile: NEW_PROFILE}));
  await tap('Back');
  expect(screen.getByText('Sign in with e-mail')).toBeOnTheScreen();
  expect(phone.session).toBeNull();
});

test('an unanswered permission question does not block the way Home', async () => {
  const {phone} = await renderApp(createWorld({profile: AT_ARTISTS}));
  const ask = jest
    .spyOn(phone.ports.notifications, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));
  await pickArtists(THREE);
  await tap('Done');

  expect(ask).toHaveBeenCalledTimes(1);
  expect(key('Skip')).toBeOnTheScreen();
});

test('picks outlast a failed save, a restart and going back', async () => {
  const world = await renderApp(createWorld({profile: AT_ARTISTS}));
  await pickArtists(THREE);
  world.server.fail('changeProfile', 'unreachable');
  await tap('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Tapedrop/);

  world.server.mend();
  await restartApp(world);
  expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  await tap('Back');
  await tap('techno', 'checkbox');
  await tap('Back');
  expect(screen.getByRole('radio', {name: 'Apple Music'})).toBeChecked();
  await tap('Next');
  await tap('Next');
  await tap('Done');

  expect(world.server.data.profile.genres).toEqual(['jazz', 'techno']);
  expect(world.server.data.profile.artists.map(({name}) => name)).toEqual(
    THREE,
  );
});

test('a zone that the server refuses does not block Done', async () => {
  const {server} = await renderApp(createWorld({profile: AT_ARTISTS}));
  const {changeProfile} = server.calls;
  server.calls.changeProfile = change =>
    change.timezone
      ? Promise.reject(new Failure('invalid_request'))
      : changeProfile(change);
  await pickArtists(THREE);
  await tap('Done');
  expect(key('Skip')).toBeOnTheScreen();
});

test('no more than 20 genres can be picked', async () => {
  const genres = Array.from({length: 21}, (_, index) => `genre ${index + 1}`);
  const world = createWorld({
    profile: {...AT_GENRES, genres: genres.slice(0, 19)},
  });
  world.server.calls.getGenres = async () => ({genres});
  await renderApp(world);
  await tap('Back');
  await tap('genre 20', 'checkbox');
  await tap('genre 21', 'checkbox');

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(20);
  expect(screen.getByText(/Drop one to pick another/)).toBeOnTheScreen();
});
