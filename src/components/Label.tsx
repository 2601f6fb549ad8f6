import {Text, type TextProps} from 'react-native';
import {colors, typography, type Color} from '../theme';

interface LabelProps extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
}

/** All of the app's text. */
const Label = ({
  variant = 'body',
  color = 'paper',
  style,
  ...props
}: LabelProps) => (
  <Text
    maxFontSizeMultiplier={2}
    style={[typography[variant], {color: colors[color]}, style]}
    {...props}
  />
);

export default Label;
