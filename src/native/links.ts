import {Linking} from 'react-native';
import type {LinkOpener} from '../types/ports';

export const links: LinkOpener = {
  async open(url) {
    await Linking.openURL(url);
  },
};
