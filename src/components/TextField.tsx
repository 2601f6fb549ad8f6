import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, fonts, radius, space} from '../theme';
import ErrorLine from './ErrorLine';
import Label from './Label';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Large lit figures, as on the player's display. */
  lit?: boolean;
  /** Stands inside the field, after the text. */
  accessory?: ReactNode;
}

const TextField = ({
  label,
  error = null,
  lit,
  accessory,
  ...props
}: TextFieldProps) => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Label aria-hidden variant="caption" color="muted">
        {label}
      </Label>
      <View
        style={[
          styles.box,
          lit && styles.litBox,
          focused && styles.focused,
          error !== null && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={lit ? 1.2 : 2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.displayLight}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, lit && styles.litInput]}
          {...props}
        />
        {accessory}
      </View>
      <ErrorLine text={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.sm},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.key,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
  litBox: {backgroundColor: colors.display},
  focused: {borderColor: colors.displayLight},
  invalid: {borderColor: colors.pink},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.paper,
  },
  litInput: {
    fontFamily: fonts.display,
    fontSize: 40,
    letterSpacing: space.sm,
    textAlign: 'center',
    color: colors.displayLight,
  },
});

export default TextField;
