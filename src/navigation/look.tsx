import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {DarkTheme, type Theme} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {TFunction} from 'i18next';
import Icon from '../components/Icon';
import Label from '../components/Label';
import {colors, fonts, space} from '../theme';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS = {
  Friday: 'calendar-star',
  Deck: 'cassette',
  Shelf: 'disc',
  Settings: 'tune-vertical',
} as const;

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.yellow,
    background: colors.body,
    card: colors.panel,
    text: colors.paper,
    border: colors.key,
    notification: colors.pink,
  },
};

export const stackLook: NativeStackNavigationOptions = {
  headerShown: false,
  animationTypeForReplace: 'pop',
};

const tint = (focused: boolean) => (focused ? 'yellow' : 'muted');

export const tabLook = (
  t: TFunction,
  tab: keyof typeof TAB_ICONS,
  bottomInset: number,
): BottomTabNavigationOptions => ({
  headerShown: false,
  tabBarLabelPosition: 'below-icon',
  tabBarStyle: {height: TAB_BAR_HEIGHT + bottomInset, paddingTop: 2},
  tabBarAccessibilityLabel: t(`common.tabs.${tab}`),
  tabBarIcon: ({focused}) => (
    <Icon name={TAB_ICONS[tab]} color={tint(focused)} />
  ),
  tabBarLabel: ({focused}) => (
    <Label variant="caption" color={tint(focused)} maxFontSizeMultiplier={1.2}>
      {t(`common.tabs.${tab}`)}
    </Label>
  ),
});

export const badgeLook = (
  t: TFunction,
  count: number,
): BottomTabNavigationOptions =>
  count > 0
    ? {
        tabBarBadge: count,
        tabBarBadgeStyle: {
          color: colors.ink,
          fontFamily: fonts.strong,
          end: -space.sm,
        },
        tabBarAccessibilityLabel: t('friday.badgedTab', {
          albums: t('friday.albums', {count}),
        }),
      }
    : {};
