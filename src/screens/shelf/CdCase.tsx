import type {Album} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Badge from '../../components/Badge';
import Cover from '../../components/Cover';
import {colors, space} from '../../theme';

const RIBS = 'M1.5 0v100M3.5 0v100M5.5 0v100M7.5 0v100M9.5 0v100';

/** A cover behind clear plastic, with the ribbed spine on its left. */
const CdCase = ({album}: {album: Album}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.case}>
      <Cover url={album.coverUrl} style={styles.cover} />
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 111 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}>
        <Path d={RIBS} stroke={colors.key} strokeWidth={0.8} />
        <Path d="M0 0h40L0 57z" fill={colors.glare} />
      </Svg>
      {album.isPreRelease && (
        <View style={styles.sticker}>
          <Badge text={t('common.preRelease')} fill="pink" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  case: {
    aspectRatio: 1.11,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.glare,
    borderRadius: 3,
    backgroundColor: colors.keyEdge,
  },
  cover: {flex: 1, marginLeft: '10%'},
  sticker: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    maxWidth: '90%',
  },
});

export default CdCase;
