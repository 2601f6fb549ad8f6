import {MIN_FOLLOWS} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import Chip from '../../components/Chip';
import Note from '../../components/Note';
import PageScroll from '../../components/PageScroll';
import ArtistPicker from '../../components/pickers/ArtistPicker';
import PickerFooter from '../../components/pickers/PickerFooter';
import Wrap from '../../components/Wrap';
import {useOnboarding, useSearch} from '../../stores/hooks';
import {isSearching} from '../../stores/searchStore';
import {useAttempt} from '../useAttempt';
import StepPage from './StepPage';

const ArtistsStepScreen = () => {
  const {t} = useTranslation();
  const {artists, pickArtist, dropArtist, finish} = useOnboarding(all => all);
  // With the keyboard open, the matches need the footer's room.
  const searching = useSearch(isSearching);
  const attempt = useAttempt();
  const count = artists.length;
  const ready = count >= MIN_FOLLOWS;

  return (
    <StepPage
      step="ArtistsStep"
      title={t('taste.artists.title')}
      footer={
        !searching && (
          <PickerFooter
            ready={ready}
            hint={t(`onboarding.${ready ? 'pickedArtists' : 'tooFewArtists'}`, {
              count,
            })}
            label={t('onboarding.done')}
            attempt={attempt}
            onPress={() => attempt.run(finish)}
          />
        )
      }>
      <ArtistPicker picked={artists} onPick={pickArtist}>
        <PageScroll>
          {count > 0 && (
            <Wrap>
              {artists.map(artist => (
                <Chip
                  key={artist.id}
                  lit
                  role="button"
                  aria-label={t('taste.artists.remove', {name: artist.name})}
                  text={artist.name}
                  icon="close"
                  onPress={() => dropArtist(artist)}
                />
              ))}
            </Wrap>
          )}
          <Note
            title={t('onboarding.artistsQuestion')}
            text={t('onboarding.artistsIntro')}
          />
        </PageScroll>
      </ArtistPicker>
    </StepPage>
  );
};

export default ArtistsStepScreen;
