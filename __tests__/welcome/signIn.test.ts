import {screen} from '@testing-library/react-native';
import {TEST_CODE} from '../../dev/memory/memoryBackend';
import {NEW_PROFILE} from '../../dev/memory/memoryData';
import {fill, startOnTab, tap} from '../support/gestures';
import {shelved} from '../support/records';
import {renderApp} from '../support/renderApp';
import {createWorld} from '../support/world';

async function askForCode(email, data) {
  const world = await renderApp(createWorld({signedIn: false, ...data}));
  await tap('Sign in with e-mail');
  await fill('E-mail address', email);
  await tap('Send code');
  return world;
}

test('an untidy address and a pasted code with spaces lead a returning listener to the Deck', async () => {
  const {server, phone} = await askForCode('  Ada@Example.COM ');
  await fill('8-digit code', ' 1994 1994\n');

  expect(server.requestsTo('verifyCode')).toEqual([
    ['ada@example.com', TEST_CODE],
  ]);
  expect(phone.session).toEqual(server.session());
  expect(screen.getByRole('button', {name: 'Skip'})).toBeOnTheScreen();
});

test('a new listener goes on to onboarding', async () => {
  await askForCode('ada@example.com', {profile: NEW_PROFILE});
  await fill('8-digit code', TEST_CODE);
  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('a bad address is explained beside the field, and never sent', async () => {
  const {server} = await askForCode('ada@');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/);
  expect(server.requestsTo('requestCode')).toEqual([]);
});

test('the address outlasts a failure and going back to Welcome', async () => {
  const {server} = await askForCode('ada@example.com');
  await tap('Back');
  server.fail('requestCode', 'mail_unavailable');
  await tap('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /couldn't send the e-mail/,
  );

  await tap('Back');
  await tap('Sign in with e-mail');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'ada@example.com',
  );
});

test('a short code and a stray space spend no try, and a wrong code stays to be corrected', async () => {
  const {server} = await askForCode('ada@example.com');
  await fill('8-digit code', '1234');
  await tap('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter the 8 digits/);

  await fill('8-digit code', '12345678');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText('8-digit code')).toHaveDisplayValue('12345678');

  await fill('8-digit code', '12345678 ');
  expect(server.requestsTo('verifyCode')).toHaveLength(1);
});

test('a new code can be asked for', async () => {
  const {server} = await askForCode('ada@example.com');
  await fill('8-digit code', '12345678');
  await tap('Send a new code');

  expect(server.requestsTo('requestCode')).toHaveLength(2);
  expect(screen.getByText('New code sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('8-digit code')).toHaveDisplayValue('');
});

test('a profile that does not load can be tried again', async () => {
  const world = createWorld();
  world.server.fail('getProfile', 'timeout');
  await renderApp(world);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

  world.server.mend();
  await tap('Try again');
  expect(screen.getByRole('button', {name: 'Skip'})).toBeOnTheScreen();
});

test('a 401 returns to Welcome from any screen', async () => {
  const {server, phone} = await startOnTab('Shelf', {shelf: [shelved(41)]});
  server.fail('everything', 'unauthorized');
  await tap('Album 41 by Artist 41');

  expect(screen.getByText('Sign in with e-mail')).toBeOnTheScreen();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  expect(phone.session).toBeNull();
  expect([...phone.stored.keys()]).toEqual([]);
});
