import type {Album} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Badge from '../../components/Badge';
import Cover from '../../components/Cover';
import Label from '../../components/Label';
import Stripes from '../../components/Stripes';
import {wordDate} from '../../i18n/wordDate';
import {colors, radius, space} from '../../theme';
import {getTitleStyle} from '../../theme/getTitleStyle';
import Disc from './Disc';

/** The header of the Album screen: cover, title, artist and release details. */
const Inlay = ({album}: {album: Album}) => {
  const {t} = useTranslation();
  const titleWidth = useSafeAreaFrame().width - 2 * (space.lg + space.md);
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
          maxFontSizeMultiplier={1.3}
          style={getTitleStyle(album.title, titleWidth)}>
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
