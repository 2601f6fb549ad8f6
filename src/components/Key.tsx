import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, DISABLED_OPACITY, radius, space, type Color} from '../theme';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Spinner from './Spinner';

const TRAVEL = 4;

const TONES = {
  primary: {face: 'yellow', edge: 'yellowEdge', text: 'ink'},
  plain: {face: 'key', edge: 'keyEdge', text: 'paper'},
  warning: {face: 'key', edge: 'keyEdge', text: 'pink'},
} satisfies Record<string, Record<string, Color>>;

interface KeyProps {
  label: string;
  onPress(): void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** The icon stands over a small label, as on a player's transport keys. */
  stacked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The app's button: a key that sinks when pressed. */
const Key = ({
  label,
  onPress,
  tone = 'primary',
  icon,
  stacked,
  disabled,
  busy,
  style,
}: KeyProps) => {
  const {face, edge, text} = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      needsOffscreenAlphaCompositing={disabled}
      style={[styles.key, disabled && styles.disabled, style]}>
      {({pressed}) => (
        <>
          <View style={[styles.edge, {backgroundColor: colors[edge]}]} />
          <View
            style={[
              styles.face,
              {backgroundColor: colors[face]},
              stacked ? styles.stacked : styles.inline,
              (pressed || busy) && styles.sunk,
            ]}>
            {busy ? (
              <Spinner color={text} />
            ) : (
              icon && <Icon name={icon} color={text} />
            )}
            <Label
              variant={stacked ? 'caption' : 'title'}
              color={text}
              maxFontSizeMultiplier={stacked ? 1.3 : 2}
              style={styles.label}>
              {label}
            </Label>
          </View>
        </>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  key: {paddingBottom: TRAVEL},
  disabled: {opacity: DISABLED_OPACITY},
  edge: {
    position: 'absolute',
    top: TRAVEL,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.md,
  },
  face: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  inline: {flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg},
  stacked: {paddingHorizontal: space.xs},
  sunk: {transform: [{translateY: TRAVEL}]},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Key;
