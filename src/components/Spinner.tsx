import {ActivityIndicator, View, type ViewProps} from 'react-native';
import {colors, type Color} from '../theme';

interface SpinnerProps extends Pick<ViewProps, 'style'> {
  /** The accessibility label. Without one, screen readers skip the spinner. */
  label?: string;
  size?: 'small' | 'large';
  color?: Color;
}

// The native ActivityIndicator ignores aria-* props, so a View carries them.
const Spinner = ({
  label,
  size,
  color = 'displayLight',
  style,
}: SpinnerProps) => (
  <View
    accessible={label !== undefined}
    aria-hidden={label === undefined}
    aria-label={label}
    style={style}>
    <ActivityIndicator size={size} color={colors[color]} />
  </View>
);

export default Spinner;
