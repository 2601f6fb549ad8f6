import {useNavigation} from '@react-navigation/native';
import type {DropEntry} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../components/Badge';
import Cover from '../../components/Cover';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import WhyButton from '../../components/WhyButton';
import Wrap from '../../components/Wrap';
import {wordDate} from '../../i18n/wordDate';
import {colors, radius, space} from '../../theme';

const PADDING = 10;
/** The text column is narrow: above this scale, words break in the middle. */
const MAX_FONT_SCALE = 1.5;

interface DropCardProps {
  entry: DropEntry;
  onWhy(): void;
}

const DropCard = ({entry: {album, via, reasons}, onWhy}: DropCardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, artistName, isPreRelease} = album;

  return (
    <View style={styles.card}>
      <Tappable
        onPress={() =>
          navigation.navigate('Album', {album, reasons, source: 'friday'})
        }
        style={styles.album}>
        <Cover url={album.coverUrl} style={styles.cover} />
        <View style={styles.text}>
          <Label
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Label>
          <Label
            variant="detail"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {artistName}
          </Label>
          <Wrap style={styles.metadata}>
            <Label
              variant="detail"
              color="muted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {wordDate(t, album.releaseDate)}
            </Label>
            {isPreRelease && (
              <Badge text={t('common.preRelease')} fill="pink" />
            )}
            {via !== null && (
              <Badge text={t('friday.via', {name: via})} fill="displayLight" />
            )}
          </Wrap>
        </View>
      </Tappable>
      <WhyButton albumTitle={title} onPress={onWhy} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: PADDING,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  album: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: PADDING,
  },
  cover: {width: '32%', aspectRatio: 1},
  text: {flex: 1},
  metadata: {alignItems: 'center', rowGap: space.xs, marginTop: 2},
});

export default DropCard;
