import {useNavigation} from '@react-navigation/native';
import {signInCodeSchema} from '@tapedrop/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Key from '../../components/Key';
import Note from '../../components/Note';
import Page from '../../components/Page';
import PageScroll from '../../components/PageScroll';
import TextField from '../../components/TextField';
import {useSession} from '../../stores/hooks';
import {useAttempt} from '../useAttempt';

export interface CodeParams {
  email: string;
}

interface CodeScreenProps {
  route: {params: CodeParams};
}

const codeIn = (text: string) => signInCodeSchema.safeParse(text).data;

const CodeScreen = ({route}: CodeScreenProps) => {
  const {email} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestCode, verifyCode} = useSession(session => session);
  const [typed, setTyped] = useState('');
  const [sentAgain, setSentAgain] = useState(false);
  const check = useAttempt();
  const resend = useAttempt();

  function submit(code: string | undefined) {
    if (code) {
      void check.run(() => verifyCode(email, code));
    } else {
      check.setError(t('welcome.code.invalid'));
    }
  }

  function type(text: string) {
    setTyped(text);
    check.setError(null);
    resend.setError(null);
    // A code allows few tries, so a stray space must not spend one.
    if (codeIn(text) && codeIn(text) !== codeIn(typed)) {
      submit(codeIn(text));
    }
  }

  function sendNewCode() {
    check.setError(null);
    void resend.run(
      () => requestCode(email),
      () => {
        setTyped('');
        setSentAgain(true);
      },
    );
  }

  return (
    <Page
      title={t('welcome.code.title')}
      onBack={navigation.goBack}
      footer={
        <Key
          label={t('welcome.code.submit')}
          busy={check.busy}
          onPress={() => submit(codeIn(typed))}
        />
      }>
      <PageScroll>
        <TextField
          lit
          label={t('welcome.code.label')}
          value={typed}
          error={check.error ?? resend.error}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={() => submit(codeIn(typed))}
        />
        <Note
          title={t(sentAgain ? 'welcome.code.sentAgain' : 'welcome.code.sent')}
          text={t('welcome.code.intro', {email})}
        />
        <Key
          tone="plain"
          label={t('welcome.code.resend')}
          busy={resend.busy}
          onPress={sendNewCode}
        />
      </PageScroll>
    </Page>
  );
};

export default CodeScreen;
