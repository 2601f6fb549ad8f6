import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import GenrePicker, {tallyGenres} from '../../components/pickers/GenrePicker';
import PickerFooter from '../../components/pickers/PickerFooter';
import {useKnownProfile, useOnboarding, useProfile} from '../../stores/hooks';
import {useAttempt} from '../useAttempt';
import StepPage from './StepPage';

const GenresStepScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const save = useProfile(state => state.save);
  const saved = useKnownProfile().genres;
  const genres = useOnboarding(picks => picks.genres) ?? saved;
  const pickGenres = useOnboarding(picks => picks.pickGenres);
  const attempt = useAttempt();

  // Saved now, so that their albums are imported while the listener picks artists.
  const next = () =>
    attempt.run(
      () => save({genres}),
      () => navigation.navigate('ArtistsStep'),
    );

  return (
    <StepPage
      step="GenresStep"
      title={t('taste.genres.title')}
      footer={
        <PickerFooter
          {...tallyGenres(t, genres)}
          label={t('onboarding.next')}
          attempt={attempt}
          onPress={next}
        />
      }>
      <GenrePicker picked={genres} onChange={pickGenres} />
    </StepPage>
  );
};

export default GenresStepScreen;
