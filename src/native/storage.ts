import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types/ports';

export const storage: KeyValueStorage = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: keys => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
