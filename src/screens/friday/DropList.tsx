import {useNavigation} from '@react-navigation/native';
import type {Drop, DropEntry} from '@tapedrop/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, StyleSheet} from 'react-native';
import StatusPanel from '../../components/StatusPanel';
import {useFriday} from '../../stores/hooks';
import {colors, space} from '../../theme';
import DropCard from './DropCard';

interface DropListProps {
  drop: Drop;
  onWhy(entry: DropEntry): void;
}

const DropList = ({drop, onWhy}: DropListProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {week, rebuild} = useFriday(friday => friday);
  const [pulled, setPulled] = useState(false);

  async function pull() {
    setPulled(true);
    await rebuild();
    setPulled(false);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={pulled}
      onRefresh={pull}
      tintColor={colors.displayLight}
      colors={[colors.displayLight]}
      progressBackgroundColor={colors.panel}
    />
  );

  if (drop.entries.length === 0 && drop.building) {
    return (
      <StatusPanel
        title={t('friday.building')}
        hint={t('friday.buildingHint')}
      />
    );
  }
  if (drop.entries.length === 0) {
    return (
      <StatusPanel
        icon="calendar-blank-outline"
        title={t(week ? 'friday.emptyEarlier' : 'friday.empty')}
        hint={t('friday.emptyHint')}
        action={{
          label: t('common.openDeck'),
          onPress: () => navigation.navigate('Home', {screen: 'Deck'}),
        }}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <FlatList
      data={drop.entries}
      keyExtractor={entry => entry.album.id}
      renderItem={({item}) => (
        <DropCard entry={item} onWhy={() => onWhy(item)} />
      )}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg},
});

export default DropList;
