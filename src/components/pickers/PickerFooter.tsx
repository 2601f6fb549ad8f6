import {StyleSheet} from 'react-native';
import ErrorLine from '../ErrorLine';
import Key from '../Key';
import Label from '../Label';

interface PickerFooterProps {
  /** How the picks stand against their limits. */
  hint?: string;
  ready: boolean;
  label: string;
  onPress(): void;
  attempt: {busy: boolean; error: string | null};
}

const PickerFooter = ({hint, ready, attempt, ...key}: PickerFooterProps) => (
  <>
    <ErrorLine text={attempt.error} />
    {hint && (
      <Label
        aria-live="polite"
        variant="subtitle"
        color={ready ? 'displayLight' : 'muted'}
        style={styles.hint}>
        {hint}
      </Label>
    )}
    <Key {...key} disabled={!ready} busy={attempt.busy} />
  </>
);

const styles = StyleSheet.create({
  hint: {textAlign: 'center'},
});

export default PickerFooter;
