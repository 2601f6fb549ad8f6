import {memo} from 'react';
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

const PRESS_OFFSET = 4;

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

interface KeyFaceProps extends Omit<
  KeyProps,
  'onPress' | 'disabled' | 'style'
> {
  pressed: boolean;
}

// Memoised, so a new `onPress` re-renders only the Pressable.
const KeyFace = memo(
  ({label, tone = 'primary', icon, stacked, busy, pressed}: KeyFaceProps) => {
    const toneColors = TONES[tone];
    return (
      <>
        <View
          style={[styles.edge, {backgroundColor: colors[toneColors.edge]}]}
        />
        <View
          style={[
            styles.face,
            {backgroundColor: colors[toneColors.face]},
            stacked ? styles.stacked : styles.inline,
            (pressed || busy) && styles.pressed,
          ]}>
          {busy ? (
            <Spinner color={toneColors.text} />
          ) : (
            icon && <Icon name={icon} color={toneColors.text} />
          )}
          <Label
            variant={stacked ? 'caption' : 'title'}
            color={toneColors.text}
            maxFontSizeMultiplier={stacked ? 1.3 : 2}
            style={styles.label}>
            {label}
          </Label>
        </View>
      </>
    );
  },
);

/** The app's button. Its face moves down by `PRESS_OFFSET` while pressed or `busy`. */
const Key = ({onPress, disabled, style, ...faceProps}: KeyProps) => (
  <Pressable
    role="button"
    aria-label={faceProps.label}
    aria-busy={faceProps.busy}
    disabled={disabled || faceProps.busy}
    onPress={() => onPress()}
    needsOffscreenAlphaCompositing={disabled}
    style={[styles.key, disabled && styles.disabled, style]}>
    {({pressed}) => <KeyFace {...faceProps} pressed={pressed} />}
  </Pressable>
);

const styles = StyleSheet.create({
  key: {paddingBottom: PRESS_OFFSET},
  disabled: {opacity: DISABLED_OPACITY},
  edge: {
    position: 'absolute',
    top: PRESS_OFFSET,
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
  pressed: {transform: [{translateY: PRESS_OFFSET}]},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Key;
