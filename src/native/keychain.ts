import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain, KeyValueStorage} from '../types/ports';

const SERVICE = 'app.tapedrop.session';

/** iOS keeps keychain entries after an uninstall but deletes this key, so a reinstalled app starts signed out. */
const HAS_SAVED_SESSION_KEY = 'device/hasSavedSession';

export const createKeychain = (storage: KeyValueStorage): Keychain => ({
  async load() {
    if (!(await storage.get(HAS_SAVED_SESSION_KEY))) {
      return null;
    }
    const entry = await getGenericPassword({service: SERVICE});
    return entry ? {userId: entry.username, token: entry.password} : null;
  },

  async save({userId, token}) {
    await setGenericPassword(userId, token, {
      service: SERVICE,
      // The background task reads the entry while the device is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.set(HAS_SAVED_SESSION_KEY, 'true');
  },

  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
});
