import {useNavigation} from '@react-navigation/native';
import {emailSchema} from '@tapedrop/contract';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import Key from '../../components/Key';
import Note from '../../components/Note';
import Page from '../../components/Page';
import PageScroll from '../../components/PageScroll';
import TextField from '../../components/TextField';
import {useSession} from '../../stores/hooks';
import {useAttempt} from '../useAttempt';
import {TypedEmailContext} from './TypedEmail';

const EmailScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestCode = useSession(session => session.requestCode);
  const [typed, setTyped] = useContext(TypedEmailContext);
  const {busy, error, setError, run} = useAttempt();

  function type(text: string) {
    setTyped(text);
    setError(null);
  }

  function submit() {
    const email = emailSchema.safeParse(typed).data;
    if (!email) {
      return setError(t('welcome.email.invalid'));
    }
    void run(
      () => requestCode(email),
      () => navigation.navigate('Code', {email}),
    );
  }

  return (
    <Page
      title={t('welcome.email.title')}
      onBack={navigation.goBack}
      footer={
        <Key label={t('welcome.email.submit')} busy={busy} onPress={submit} />
      }>
      <PageScroll>
        <TextField
          label={t('welcome.email.label')}
          placeholder={t('welcome.email.placeholder')}
          value={typed}
          error={error}
          autoFocus
          autoComplete="email"
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={submit}
        />
        <Note title={t('welcome.email.note')} text={t('welcome.email.intro')} />
      </PageScroll>
    </Page>
  );
};

export default EmailScreen;
