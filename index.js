// @ts-check
import {registerRootComponent} from 'expo';
import App from './App';
import {defineBackgroundTask} from './src/native/backgroundTask';
import {createConnectivity} from './src/native/connectivity';
import {device} from './src/native/device';
import {haptics} from './src/native/haptics';
import {createKeychain} from './src/native/keychain';
import {lifecycle} from './src/native/lifecycle';
import {links} from './src/native/links';
import {createNotifications} from './src/native/notifications';
import {createPlayer} from './src/native/player';
import {storage} from './src/native/storage';
import {createBackendService} from './src/services/BackendService';
import {showDueFridayNotice} from './src/services/fridayNotice';

// metro.config.js validates TAPEDROP_API_URL and exposes it under this name.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

/** @type {import('./src/types/ports').Ports} */
const ports = {
  backend: createBackendService(apiUrl),
  keychain: createKeychain(storage),
  storage,
  connectivity: createConnectivity(apiUrl),
  lifecycle,
  player: createPlayer(),
  haptics,
  notifications: createNotifications(storage),
  backgroundTask: defineBackgroundTask(() => showDueFridayNotice(ports)),
  links,
  device,
};

const Tapedrop = () => <App ports={ports} />;

registerRootComponent(Tapedrop);
