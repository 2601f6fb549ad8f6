import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  TOUCH_TARGET,
  type Color,
} from '../theme';
import Icon, {type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  iconSize?: number;
  color?: Color;
  fill?: Color;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const IconButton = ({
  icon,
  label,
  onPress,
  iconSize,
  color,
  fill,
  disabled,
  style,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={({pressed}) => [
      styles.button,
      fill && {backgroundColor: colors[fill]},
      pressed && styles.pressed,
      disabled && styles.disabled,
      style,
    ]}>
    <Icon name={icon} size={iconSize} color={color} />
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  pressed: {opacity: PRESSED_OPACITY, transform: [{scale: 0.9}]},
  disabled: {opacity: DISABLED_OPACITY},
});

export default IconButton;
