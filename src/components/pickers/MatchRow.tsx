import type {ArtistMatch} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';
import Cover from '../Cover';
import Icon from '../Icon';
import Label from '../Label';
import Tappable from '../Tappable';

const GENRES_SHOWN = 2;
const PICTURE = 48;

interface MatchRowProps {
  artist: ArtistMatch;
  added: boolean;
  saving: boolean;
  onPress(): void;
}

const MatchRow = ({artist, added, saving, onPress}: MatchRowProps) => {
  const {t} = useTranslation();
  // These tell namesakes apart.
  const facts = [
    artist.disambiguation,
    artist.genres.slice(0, GENRES_SHOWN).join(', '),
    t('taste.artists.fans', {count: artist.fans}),
  ].filter(Boolean);

  return (
    <Tappable
      aria-label={[artist.name, ...facts].join(', ')}
      aria-selected={added}
      disabled={saving}
      onPress={onPress}
      style={styles.row}>
      <Cover url={artist.pictureUrl} style={styles.picture} />
      <View style={styles.words}>
        <Label variant="title">{artist.name}</Label>
        <Label variant="detail" color="muted">
          {facts.join(' · ')}
        </Label>
      </View>
      {saving ? (
        <ActivityIndicator color={colors.displayLight} />
      ) : (
        <Icon
          name={added ? 'check-circle' : 'plus-circle-outline'}
          color={added ? 'displayLight' : 'paper'}
        />
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  picture: {width: PICTURE, height: PICTURE, borderRadius: PICTURE / 2},
  words: {flex: 1},
});

export default MatchRow;
