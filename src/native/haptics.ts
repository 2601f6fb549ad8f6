import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types/ports';

export const haptics: Haptics = {
  tick: () => trigger('impactLight'),
};
