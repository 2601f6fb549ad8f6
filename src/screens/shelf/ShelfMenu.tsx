import type {ShelfItem} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Key from '../../components/Key';
import OpenKey from '../../components/OpenKey';
import Sheet from '../../components/Sheet';
import {useLastPresent} from '../../components/useLastPresent';
import {useShelf} from '../../stores/hooks';
import {space} from '../../theme';

interface ShelfMenuProps {
  /** Null closes the menu. */
  subject: ShelfItem | null;
  onClose(): void;
}

const ShelfMenu = ({subject, onClose}: ShelfMenuProps) => {
  const {t} = useTranslation();
  const setListened = useShelf(shelf => shelf.setListened);
  const removeFromShelf = useShelf(shelf => shelf.remove);
  const item = useLastPresent(subject);
  if (!item) {
    return null;
  }

  const {album, listened} = item;
  const toggleListened = () => {
    setListened(item, !listened);
    onClose();
  };
  const removeItem = () => {
    removeFromShelf(item);
    onClose();
  };

  return (
    <Sheet
      visible={subject !== null}
      onClose={onClose}
      title={t('shelf.menuTitle')}
      subtitle={t('shelf.album', {replace: album})}
      coverUrl={album.coverUrl}>
      <View style={styles.keys}>
        <OpenKey album={album} onPress={onClose} />
        <Key
          tone="plain"
          label={t(listened ? 'shelf.markUnheard' : 'shelf.markListened')}
          onPress={toggleListened}
        />
        <Key tone="warning" label={t('shelf.remove')} onPress={removeItem} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  keys: {gap: space.sm, marginTop: space.lg},
});

export default ShelfMenu;
