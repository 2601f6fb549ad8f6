import type {Album} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../components/Badge';
import Cover from '../../components/Cover';
import Label from '../../components/Label';
import Stripes from '../../components/Stripes';
import {wordDate} from '../../i18n/wordDate';
import {colors, radius, space} from '../../theme';
import Disc from './Disc';

/** The album's paper card: its sleeve with the disc half out, and what is written below. */
const Inlay = ({album}: {album: Album}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.inlay}>
      <View>
        <View style={styles.disc}>
          <Disc />
        </View>
        <Cover url={album.coverUrl} style={styles.cover} />
      </View>
      <Stripes />
      <View>
        <Label
          role="heading"
          variant="marker"
          color="ink"
          maxFontSizeMultiplier={1.3}>
          {album.title}
        </Label>
        <Label variant="title" color="ink">
          {album.artistName}
        </Label>
        <Label variant="detail" color="fadedInk">
          {t(album.isPreRelease ? 'album.preReleaseFacts' : 'album.facts', {
            date: wordDate(t, album.releaseDate, 'fullDate'),
            count: album.trackCount,
            available: album.availableTrackCount,
          })}
        </Label>
      </View>
      {album.isPreRelease && (
        <Badge text={t('common.preRelease')} fill="pink" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  inlay: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
  },
  cover: {width: '63%', aspectRatio: 1},
  disc: {position: 'absolute', right: 0, width: '60%', height: '100%'},
});

export default Inlay;
