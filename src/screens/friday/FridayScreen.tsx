import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PendingPanel from '../../components/PendingPanel';
import SyncMark from '../../components/SyncMark';
import WhySheet, {type WhySubject} from '../../components/WhySheet';
import {useConditions, useDrop, useFriday} from '../../stores/hooks';
import {space} from '../../theme';
import DropList from './DropList';
import LateLine from './LateLine';
import WeekSelector from './WeekSelector';

const FridayScreen = () => {
  const {t} = useTranslation();
  const {week, rebuild, markSeen} = useFriday(friday => friday);
  const source = useDrop(week);
  const drop = source.value;
  const weekOf = week ?? drop?.weekOf;
  const building = drop?.building ?? false;
  const inForeground = useConditions(conditions => conditions.inForeground);
  const inView = useIsFocused() && inForeground;
  const [why, setWhy] = useState<WhySubject | null>(null);

  useFocusEffect(source.watch);
  useEffect(() => {
    if (inView && drop) {
      markSeen(drop);
    }
  }, [drop, inView, markSeen]);

  return (
    <Page
      title={t('common.tabs.Friday')}
      accessory={
        drop && (
          <>
            <SyncMark source={source} building={building} />
            <IconButton
              icon="refresh"
              color="muted"
              label={t('friday.refresh')}
              onPress={rebuild}
            />
          </>
        )
      }>
      {weekOf && (
        <View style={styles.weeks}>
          <WeekSelector weekOf={weekOf} building={building} />
          {inView && <LateLine key={weekOf} weekOf={weekOf} />}
        </View>
      )}
      {drop ? (
        <DropList key={weekOf} drop={drop} onWhy={setWhy} />
      ) : (
        <PendingPanel source={source} />
      )}
      <WhySheet subject={why} onClose={() => setWhy(null)} />
    </Page>
  );
};

const styles = StyleSheet.create({
  weeks: {paddingHorizontal: space.lg, paddingBottom: space.md},
});

export default FridayScreen;
