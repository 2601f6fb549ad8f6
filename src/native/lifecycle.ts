import {AppState} from 'react-native';
import type {Lifecycle} from '../types/ports';

export const lifecycle: Lifecycle = {
  watch(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // Ignores "inactive", which iOS reports while a system dialog or Control Centre overlays the app.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
