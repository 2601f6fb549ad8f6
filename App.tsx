import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Toast from './src/components/Toast';
import i18n from './src/i18n';
import Routes from './src/navigation/Routes';
import StoresProvider from './src/stores/StoresProvider';
import type {Ports} from './src/types/ports';

const App = ({ports}: {ports: Ports}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <StoresProvider ports={ports}>
          <Routes />
          <Toast />
        </StoresProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
