import {NativeModules} from 'react-native';
import {createKeychain} from '../../src/native/keychain';

// Mocks only the native module, so the library's JavaScript runs unchanged.
jest.mock('react-native-keychain', () => {
  let entry = false;
  require('react-native').NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: async () => entry,
    setGenericPasswordForOptions: jest.fn(
      async (_options, username, password) => {
        entry = {username, password};
      },
    ),
    resetGenericPasswordForOptions: async () => {
      entry = false;
    },
  };
  return jest.requireActual('react-native-keychain');
});

const session = {userId: 'u1', token: 'secret'};
let storage;

beforeEach(async () => {
  storage = new Map();
  await createKeychain(storage).save(session);
});

test('loads the saved session after a restart', async () => {
  expect(await createKeychain(storage).load()).toEqual(session);
});

test('loads no session after clear()', async () => {
  const keychain = createKeychain(storage);

  await keychain.clear();

  expect(await keychain.load()).toBeNull();
});

test('loads no session after a reinstall, which empties storage', async () => {
  storage.clear();

  expect(await createKeychain(storage).load()).toBeNull();
});

test('saves an entry that is readable while the device is locked', () => {
  const [options] =
    NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;

  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('does not write the token to unencrypted storage', () => {
  expect(JSON.stringify([...storage])).not.toContain(session.token);
});
