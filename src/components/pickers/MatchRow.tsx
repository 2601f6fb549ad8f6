import type {ArtistMatch} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Cover from '../Cover';
import Icon from '../Icon';
import Label from '../Label';
import Spinner from '../Spinner';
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
  // These distinguish artists with the same name.
  const details = [
    artist.disambiguation,
    artist.genres.slice(0, GENRES_SHOWN).join(', '),
    t('taste.artists.fans', {count: artist.fans}),
  ].filter(Boolean);

  return (
    <Tappable
      aria-label={[artist.name, ...details].join(', ')}
      aria-selected={added}
      disabled={saving}
      onPress={onPress}
      style={styles.row}>
      <Cover url={artist.pictureUrl} style={styles.picture} />
      <View style={styles.text}>
        <Label variant="title">{artist.name}</Label>
        {details.map((detail, index) => (
          <Label key={index} variant="detail" color="muted">
            {detail}
          </Label>
        ))}
      </View>
      {saving ? (
        <Spinner />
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
  text: {flex: 1},
});

export default MatchRow;
