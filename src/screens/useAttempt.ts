import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reasonOf} from '../services/Failure';

/** The state of a form that the server has to accept: whether it is on its way, and what is wrong. */
export function useAttempt() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  /** `onAccepted` is skipped if the listener has left the screen in the meantime. */
  async function run(
    send: () => Promise<void> | void,
    onAccepted?: () => void,
  ) {
    if (busy) {
      return;
    }
    setBusy(true);
    setError(null);
    try {
      await send();
      if (navigation.isFocused()) {
        onAccepted?.();
      }
    } catch (failure) {
      setError(t(`messages.${reasonOf(failure)}`));
    }
    setBusy(false);
  }

  return {busy, error, setError, run};
}
