import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, TOUCH_TARGET} from '../theme';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A row, card or chip that dims while it is pressed. */
const Tappable = ({style, ...props}: TappableProps) => (
  <Pressable
    role="button"
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
  pressed: {opacity: PRESSED_OPACITY},
});

export default Tappable;
