import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createConnectivity} from '../../src/native/connectivity';

// Mocks only the native module, so the library's JavaScript runs unchanged.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    getCurrentState: jest.fn(),
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const CONNECTED = {type: 'wifi', isConnected: true};
const DISCONNECTED = {type: 'none', isConnected: false};
const PROBE_INTERVAL_MS = 60_000;
let listener;

const waitForNextProbe = () => jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

async function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(CONNECTED);
  global.fetch = jest.fn(async () => ({ok: true}));
  listener = jest.fn();
  createConnectivity('https://api.example').watch(listener);
  await jest.advanceTimersByTimeAsync(0);
});

test('probes only the health route of the API', async () => {
  await waitForNextProbe();

  const requestedUrls = new Set(fetch.mock.calls.map(([url]) => url));
  expect([...requestedUrls]).toEqual(['https://api.example/health']);
});

test('does not report an unchanged state again', async () => {
  await waitForNextProbe();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports offline while the network is disconnected', async () => {
  await emitNetworkState(DISCONNECTED);
  await emitNetworkState(CONNECTED);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('reports offline while the API is unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await waitForNextProbe();
  fetch.mockResolvedValue({ok: true});
  await waitForNextProbe();

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('reports online when the API responds although Android reports no internet', async () => {
  await emitNetworkState({...CONNECTED, isInternetReachable: false});

  expect(listener).toHaveBeenLastCalledWith(true);
});
