import {StyleSheet} from 'react-native';
import {colors, DISABLED_OPACITY, radius, space} from '../theme';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Tappable, {type TappableProps} from './Tappable';

interface ChipProps extends TappableProps {
  role: 'radio' | 'checkbox' | 'button';
  text: string;
  lit: boolean;
  icon?: IconName;
}

const Chip = ({text, lit, icon, ...props}: ChipProps) => {
  const color = lit ? 'ink' : 'paper';
  return (
    <Tappable
      aria-checked={props.role === 'button' ? undefined : lit}
      style={[
        styles.chip,
        lit && styles.lit,
        props.disabled && styles.disabled,
      ]}
      {...props}>
      <Label variant="subtitle" color={color} style={styles.text}>
        {text}
      </Label>
      {icon && <Icon name={icon} size={18} color={color} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
  lit: {backgroundColor: colors.yellow},
  disabled: {opacity: DISABLED_OPACITY},
  text: {flexShrink: 1},
});

export default Chip;
