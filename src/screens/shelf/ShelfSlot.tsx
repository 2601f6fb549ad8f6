import {useNavigation} from '@react-navigation/native';
import type {ShelfItem} from '@tapedrop/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import {space, TOUCH_TARGET} from '../../theme';
import CdCase from './CdCase';

interface ShelfSlotProps {
  item: ShelfItem;
  onMenu(item: ShelfItem): void;
}

const ShelfSlot = ({item, onMenu}: ShelfSlotProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {album, listened} = item;
  const {title, artistName} = album;
  const spoken = [
    t('shelf.album', {title, artistName}),
    album.isPreRelease && t('common.preRelease'),
    listened && t('shelf.filters.listened'),
  ];

  return (
    <View style={styles.slot}>
      <Tappable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('Album', {
            album,
            reasons: [{kind: 'kept'}],
            source: 'detail',
          })
        }>
        <CdCase album={album} />
        <View style={styles.caption}>
          <View style={styles.words}>
            <Label variant="subtitle" numberOfLines={1}>
              {title}
            </Label>
            <Label variant="detail" color="muted" numberOfLines={1}>
              {artistName}
            </Label>
          </View>
          {listened && (
            <Icon name="check-circle" size={18} color="displayLight" />
          )}
        </View>
      </Tappable>
      <IconButton
        icon="dots-vertical"
        iconSize={22}
        color="muted"
        label={t('shelf.menu', {title})}
        onPress={() => onMenu(item)}
        style={styles.menu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {width: '50%', paddingHorizontal: space.sm, marginBottom: space.xs},
  caption: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: 2,
    marginRight: space.xl,
  },
  words: {flex: 1},
  menu: {position: 'absolute', right: 0, bottom: 0, paddingLeft: space.md},
});

export default memo(ShelfSlot);
