import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import App from '../../App';
import {fonts} from '../../src/theme';
import {createBrowserPorts} from './browserPorts';

// The phone projects bundle these; a browser has to load them.
const FONT_FILES = {
  [fonts.regular]: require('../../assets/fonts/Archivo-Regular.ttf'),
  [fonts.strong]: require('../../assets/fonts/Archivo-SemiBold.ttf'),
  [fonts.headline]: require('../../assets/fonts/Archivo-BlackItalic.ttf'),
  [fonts.marker]: require('../../assets/fonts/PermanentMarker-Regular.ttf'),
  [fonts.display]: require('../../assets/fonts/VT323-Regular.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

const ports = createBrowserPorts(process.env.EXPO_PUBLIC_API_URL ?? '');

const BrowserApp = () => {
  const [fontsLoaded] = useFonts(FONT_FILES);
  return fontsLoaded && <App ports={ports} />;
};

registerRootComponent(BrowserApp);
