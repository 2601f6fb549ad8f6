import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {DarkTheme, type Theme} from '@react-navigation/native';
import Icon, {type IconName} from '../components/Icon';
import Label from '../components/Label';
import {colors, space} from '../theme';

const TAB_BAR_HEIGHT = 58;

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

export const tabBarLook = (
  bottomInset: number,
): BottomTabNavigationOptions => ({
  headerShown: false,
  tabBarLabelPosition: 'below-icon',
  tabBarStyle: {height: TAB_BAR_HEIGHT + bottomInset},
  tabBarBadgeStyle: {color: colors.ink, end: -space.sm},
});

const tint = (focused: boolean) => (focused ? 'yellow' : 'muted');

export const tabLook = (
  title: string,
  icon: IconName,
): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({focused}) => <Icon name={icon} color={tint(focused)} />,
  tabBarLabel: ({focused}) => (
    <Label variant="caption" color={tint(focused)} maxFontSizeMultiplier={1.2}>
      {title}
    </Label>
  ),
});
