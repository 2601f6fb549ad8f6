import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import PendingPanel from '../components/PendingPanel';
import DeckScreen from '../screens/deck/DeckScreen';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import {useProfile, useSession} from '../stores/hooks';
import {navigationTheme, tabBarLook, tabLook} from './look';

type TabRoutes = {Deck: undefined};

type StackRoutes = {
  Welcome: undefined;
  Home: NavigatorScreenParams<TabRoutes>;
};

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const HomeTabs = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName="Deck"
      screenOptions={tabBarLook(insets.bottom)}>
      <Tab.Screen
        name="Deck"
        component={DeckScreen}
        options={tabLook(t('common.tabs.Deck'), 'cassette')}
      />
    </Tab.Navigator>
  );
};

const ProfilePending = () => <PendingPanel source={useProfile(own => own)} />;

const ListenerRoutes = () =>
  useProfile(({profile}) => profile !== null) ? (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Home" component={HomeTabs} />
    </Stack.Navigator>
  ) : (
    <ProfilePending />
  );

const Routes = () => {
  const restored = useSession(session => session.restored);
  const signedIn = useSession(session => session.listener !== null);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      {restored && (signedIn ? <ListenerRoutes /> : <WelcomeScreen />)}
    </NavigationContainer>
  );
};

export default Routes;
