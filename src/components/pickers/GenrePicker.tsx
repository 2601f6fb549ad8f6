import {MAX_GENRES, MIN_GENRES} from '@tapedrop/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useGenres} from '../../stores/hooks';
import Chip from '../Chip';
import Note from '../Note';
import PageScroll from '../PageScroll';
import PendingPanel from '../PendingPanel';
import Wrap from '../Wrap';

/** Whether the picks can be saved, and the line that says so. */
export function tallyGenres(t: TFunction, {length: count}: string[]) {
  if (count < MIN_GENRES) {
    return {ready: false, hint: t('taste.genres.tooFew')};
  }
  const line = count < MAX_GENRES ? 'picked' : 'full';
  return {ready: true, hint: t(`taste.genres.${line}`, {count})};
}

interface GenrePickerProps {
  picked: string[];
  onChange(picked: string[]): void;
}

const GenrePicker = ({picked, onChange}: GenrePickerProps) => {
  const {t} = useTranslation();
  const offered = useGenres();
  if (!offered.value) {
    return <PendingPanel source={offered} />;
  }

  // A pick that is no longer offered still needs a chip, to be dropped.
  const genres = [...new Set([...offered.value.genres, ...picked])];
  return (
    <PageScroll>
      <Note title={t('taste.genres.question')} text={t('taste.genres.intro')} />
      <Wrap>
        {genres.map(genre => {
          const others = picked.filter(other => other !== genre);
          const isPicked = picked.includes(genre);
          return (
            <Chip
              key={genre}
              role="checkbox"
              text={genre}
              lit={isPicked}
              disabled={others.length >= MAX_GENRES}
              onPress={() => onChange(isPicked ? others : [...others, genre])}
            />
          );
        })}
      </Wrap>
    </PageScroll>
  );
};

export default GenrePicker;
