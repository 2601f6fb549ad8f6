import {MAX_QUERY_LENGTH, type Artist} from '@tapedrop/contract';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useFollows, useSearch} from '../../stores/hooks';
import {isSearching} from '../../stores/searchStore';
import {space} from '../../theme';
import IconButton from '../IconButton';
import PendingPanel from '../PendingPanel';
import Spinner from '../Spinner';
import StatusPanel from '../StatusPanel';
import TextField from '../TextField';
import MatchRow from './MatchRow';

interface MatchesProps {
  picked: Artist[];
  /** Gives whether the artist was added, which ends the search. */
  onPick(artist: Artist): boolean | Promise<boolean>;
}

const Matches = ({picked, onPick}: MatchesProps) => {
  const {t} = useTranslation();
  const search = useSearch(state => state);
  const saving = useFollows(follows => follows.saving);

  async function pickArtist(artist: Artist) {
    if (await onPick(artist)) {
      search.end(search.text);
    }
  }

  if (!search.matches) {
    return <PendingPanel source={search} />;
  }
  if (search.matches.length === 0 && !search.refreshing) {
    return (
      <StatusPanel
        icon="account-search-outline"
        title={t('taste.artists.noMatches', {text: search.text.trim()})}
        hint={t('taste.artists.noMatchesHint')}
      />
    );
  }
  return (
    <FlatList
      data={search.matches}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({item}) => (
        <MatchRow
          artist={item}
          added={picked.some(({id}) => id === item.id)}
          saving={saving.includes(item.id)}
          onPress={() => pickArtist(item)}
        />
      )}
    />
  );
};

interface ArtistPickerProps extends MatchesProps {
  /** Shown while nothing is being searched for. */
  children: ReactNode;
}

const ArtistPicker = ({children, ...props}: ArtistPickerProps) => {
  const {t} = useTranslation();
  const search = useSearch(state => state);
  const {text, refreshing, type: setSearchText} = search;
  useEffect(() => () => setSearchText(''), [setSearchText]);

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('taste.artists.search')}
          placeholder={t('taste.artists.placeholder')}
          value={text}
          onChangeText={setSearchText}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          accessory={
            text !== '' && (
              <>
                {refreshing && <Spinner />}
                <IconButton
                  icon="close-circle"
                  iconSize={20}
                  color="muted"
                  label={t('taste.artists.clear')}
                  onPress={() => setSearchText('')}
                />
              </>
            )
          }
        />
      </View>
      {isSearching(search) ? <Matches {...props} /> : children}
    </>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingBottom: space.md},
});

export default ArtistPicker;
