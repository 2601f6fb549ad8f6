import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ErrorLine from '../../components/ErrorLine';
import Key from '../../components/Key';
import Label from '../../components/Label';
import Sheet from '../../components/Sheet';
import {space} from '../../theme';
import {useAttempt} from '../useAttempt';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  warning: string;
  confirmLabel: string;
  /** If it rejects, the sheet stays open and says why. */
  onConfirm(): Promise<void> | void;
  onClose(): void;
}

const ConfirmSheet = ({
  warning,
  confirmLabel,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) => {
  const {t} = useTranslation();
  const {busy, error, setError, run} = useAttempt();

  function close() {
    setError(null);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} onClose={close}>
      <View style={styles.content}>
        <Label color="ink">{warning}</Label>
        <ErrorLine text={error} color="ink" />
        <Key
          tone="warning"
          label={confirmLabel}
          busy={busy}
          onPress={() => run(onConfirm)}
        />
        <Key label={t('common.cancel')} disabled={busy} onPress={close} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {gap: space.md, marginTop: space.lg},
});

export default ConfirmSheet;
