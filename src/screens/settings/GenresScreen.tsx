import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Page from '../../components/Page';
import GenrePicker, {tallyGenres} from '../../components/pickers/GenrePicker';
import PickerFooter from '../../components/pickers/PickerFooter';
import {useKnownProfile, useProfile} from '../../stores/hooks';
import {useAttempt} from '../useAttempt';
import ConfirmSheet from './ConfirmSheet';

const GenresScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const save = useProfile(state => state.save);
  const saved = useKnownProfile().genres;
  const [genres, setGenres] = useState(saved);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const attempt = useAttempt();

  const isEdited =
    genres.length !== saved.length ||
    genres.some(genre => !saved.includes(genre));
  usePreventRemove(isEdited && !attempt.busy, ({data}) =>
    setLeaving(data.action),
  );

  function discard() {
    if (leaving) {
      navigation.dispatch(leaving);
    }
  }

  return (
    <Page
      title={t('taste.genres.title')}
      onBack={navigation.goBack}
      footer={
        <PickerFooter
          {...tallyGenres(t, genres)}
          label={t('settings.save')}
          attempt={attempt}
          onPress={() => attempt.run(() => save({genres}), navigation.goBack)}
        />
      }>
      <GenrePicker picked={genres} onChange={setGenres} />
      <ConfirmSheet
        visible={leaving !== null}
        title={t('settings.discardQuestion')}
        warning={t('settings.discardWarning')}
        confirmLabel={t('settings.discard')}
        onConfirm={discard}
        onClose={() => setLeaving(null)}
      />
    </Page>
  );
};

export default GenresScreen;
