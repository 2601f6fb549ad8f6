import {useIsFocused} from '@react-navigation/native';
import type {ShelfItem} from '@tapedrop/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Page from '../../components/Page';
import PendingPanel from '../../components/PendingPanel';
import SyncMark from '../../components/SyncMark';
import {useLastPresent} from '../../components/useLastPresent';
import {useShelf} from '../../stores/hooks';
import ShelfGrid from './ShelfGrid';
import ShelfMenu from './ShelfMenu';

const ShelfScreen = () => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  // Out of view it stays as it was, so that a swipe on the Deck renders nothing here.
  const shelf = useLastPresent(useShelf(live => (isFocused ? live : null)));
  const [menuItem, setMenuItem] = useState<ShelfItem | null>(null);
  if (!shelf) {
    return null;
  }

  return (
    <Page
      title={t('common.tabs.Shelf')}
      accessory={shelf.items && <SyncMark source={shelf} />}>
      {shelf.items ? (
        <ShelfGrid items={shelf.items} onMenu={setMenuItem} />
      ) : (
        <PendingPanel source={shelf} />
      )}
      <ShelfMenu subject={menuItem} onClose={() => setMenuItem(null)} />
    </Page>
  );
};

export default ShelfScreen;
