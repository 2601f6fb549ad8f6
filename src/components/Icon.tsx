import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {colors, type Color} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: the control around it carries the label. */
const Icon = ({name, size = 24, color = 'paper'}: IconProps) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
  />
);

export default Icon;
