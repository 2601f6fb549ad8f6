import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import PendingPanel from '../components/PendingPanel';
import AlbumScreen, {type AlbumParams} from '../screens/album/AlbumScreen';
import DeckScreen from '../screens/deck/DeckScreen';
import FridayScreen from '../screens/friday/FridayScreen';
import ArtistsStepScreen from '../screens/onboarding/ArtistsStepScreen';
import GenresStepScreen from '../screens/onboarding/GenresStepScreen';
import ServiceStepScreen from '../screens/onboarding/ServiceStepScreen';
import {firstOpenStep} from '../screens/onboarding/steps';
import ArtistsScreen from '../screens/settings/ArtistsScreen';
import GenresScreen from '../screens/settings/GenresScreen';
import ServiceScreen from '../screens/settings/ServiceScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShelfScreen from '../screens/shelf/ShelfScreen';
import CodeScreen, {type CodeParams} from '../screens/welcome/CodeScreen';
import EmailScreen from '../screens/welcome/EmailScreen';
import TypedEmail from '../screens/welcome/TypedEmail';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import {useKnownProfile, useProfile, useSession} from '../stores/hooks';
import {useFridayBadge, useOpenFridayOnTap} from './fridayHooks';
import {badgeLook, navigationTheme, stackLook, tabLook} from './look';

type TabRoutes = {
  Friday: undefined;
  Deck: undefined;
  Shelf: undefined;
  Settings: undefined;
};

type StackRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: CodeParams;
  ServiceStep: undefined;
  GenresStep: undefined;
  ArtistsStep: undefined;
  Home: NavigatorScreenParams<TabRoutes>;
  Album: AlbumParams;
  Service: undefined;
  Genres: undefined;
  Artists: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const GuestRoutes = () => (
  <TypedEmail>
    <Stack.Navigator screenOptions={stackLook}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  </TypedEmail>
);

const OnboardingRoutes = () => (
  <Stack.Navigator
    initialRouteName={firstOpenStep(useKnownProfile())}
    screenOptions={stackLook}>
    <Stack.Screen name="ServiceStep" component={ServiceStepScreen} />
    <Stack.Screen name="GenresStep" component={GenresStepScreen} />
    <Stack.Screen name="ArtistsStep" component={ArtistsStepScreen} />
  </Stack.Navigator>
);

const HomeTabs = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const newAlbums = useFridayBadge();
  return (
    <Tab.Navigator
      initialRouteName="Deck"
      backBehavior="initialRoute"
      screenOptions={({route}) => tabLook(t, route.name, insets.bottom)}>
      <Tab.Screen
        name="Friday"
        component={FridayScreen}
        options={badgeLook(t, newAlbums)}
      />
      <Tab.Screen name="Deck" component={DeckScreen} />
      <Tab.Screen name="Shelf" component={ShelfScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

const HomeRoutes = () => {
  useOpenFridayOnTap();
  return (
    <Stack.Navigator screenOptions={stackLook}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Service" component={ServiceScreen} />
      <Stack.Screen name="Genres" component={GenresScreen} />
      <Stack.Screen name="Artists" component={ArtistsScreen} />
    </Stack.Navigator>
  );
};

const ProfilePending = () => <PendingPanel source={useProfile(all => all)} />;

const ListenerRoutes = () => {
  const onboarded = useProfile(({profile}) => profile?.onboarded);
  if (onboarded === undefined) {
    return <ProfilePending />;
  }
  return onboarded ? <HomeRoutes /> : <OnboardingRoutes />;
};

const Routes = () => {
  const restored = useSession(session => session.restored);
  const signedIn = useSession(session => session.listener !== null);
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle="light-content" />
      {restored && (signedIn ? <ListenerRoutes /> : <GuestRoutes />)}
    </NavigationContainer>
  );
};

export default Routes;
