import {useNavigation} from '@react-navigation/native';
import type {ShelfItem} from '@tapedrop/contract';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import Chip from '../../components/Chip';
import StatusPanel from '../../components/StatusPanel';
import Wrap from '../../components/Wrap';
import {space} from '../../theme';
import ShelfSlot from './ShelfSlot';

const FILTERS = ['all', 'unheard', 'listened'] as const;
type Filter = (typeof FILTERS)[number];

const ROWS_ON_A_TALL_PHONE = 4;
const SCREENS_KEPT_DRAWN = 7;

interface ShelfGridProps {
  items: ShelfItem[];
  onMenu(item: ShelfItem): void;
}

const ShelfGrid = ({items, onMenu}: ShelfGridProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>('all');

  if (items.length === 0) {
    return (
      <StatusPanel
        icon="disc"
        title={t('shelf.empty')}
        action={{
          label: t('common.openDeck'),
          onPress: () => navigation.navigate('Home', {screen: 'Deck'}),
        }}
      />
    );
  }

  const shown =
    filter === 'all'
      ? items
      : items.filter(item => item.listened === (filter === 'listened'));
  return (
    <>
      <Wrap role="radiogroup" style={styles.filters}>
        {FILTERS.map(choice => (
          <Chip
            key={choice}
            role="radio"
            text={t(`shelf.filters.${choice}`)}
            lit={choice === filter}
            onPress={() => setFilter(choice)}
          />
        ))}
      </Wrap>
      {filter !== 'all' && shown.length === 0 ? (
        <StatusPanel
          icon="headphones"
          title={t(`shelf.none.${filter}.title`)}
          hint={t(`shelf.none.${filter}.hint`)}
          action={{label: t('shelf.showAll'), onPress: () => setFilter('all')}}
        />
      ) : (
        <FlatList
          key={filter}
          data={shown}
          numColumns={2}
          keyExtractor={item => item.album.id}
          renderItem={({item}) => <ShelfSlot item={item} onMenu={onMenu} />}
          initialNumToRender={ROWS_ON_A_TALL_PHONE}
          maxToRenderPerBatch={ROWS_ON_A_TALL_PHONE}
          windowSize={SCREENS_KEPT_DRAWN}
          contentContainerStyle={styles.grid}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  filters: {paddingHorizontal: space.lg, paddingBottom: space.md},
  grid: {paddingHorizontal: space.sm, paddingTop: space.xs},
});

export default memo(ShelfGrid);
