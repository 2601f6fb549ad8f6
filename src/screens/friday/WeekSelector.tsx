import type {CalendarDate} from '@tapedrop/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import DisplayPanel from '../../components/DisplayPanel';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import {wordDate} from '../../i18n/wordDate';
import {useFriday} from '../../stores/hooks';
import HistorySheet from './HistorySheet';

interface WeekSelectorProps {
  weekOf: CalendarDate;
  building: boolean;
}

const WeekSelector = ({weekOf, building}: WeekSelectorProps) => {
  const {t} = useTranslation();
  const {history, showWeek} = useFriday(friday => friday);
  const [listing, setListing] = useState(false);
  const count = history.find(week => week.weekOf === weekOf)?.albumCount ?? 0;
  const earlier = history.find(week => week.weekOf < weekOf);
  const later = history.filter(week => week.weekOf > weekOf).at(-1);

  return (
    <DisplayPanel style={styles.selector}>
      <IconButton
        icon="chevron-left"
        color="displayLight"
        label={t('friday.earlier')}
        disabled={!earlier}
        onPress={() => earlier && showWeek(earlier.weekOf)}
      />
      <Tappable
        accessibilityHint={t('friday.historyHint')}
        onPress={() => setListing(true)}
        style={styles.week}>
        <Label
          variant="display"
          color="displayLight"
          maxFontSizeMultiplier={1.4}
          style={styles.text}>
          {t(building && count === 0 ? 'friday.weekBuilding' : 'friday.week', {
            date: wordDate(t, weekOf),
            albums: t('friday.albums', {count}),
          })}
        </Label>
      </Tappable>
      <IconButton
        icon="chevron-right"
        color="displayLight"
        label={t('friday.later')}
        disabled={!later}
        onPress={() => later && showWeek(later.weekOf)}
      />
      <HistorySheet
        visible={listing}
        weekOf={weekOf}
        onClose={() => setListing(false)}
      />
    </DisplayPanel>
  );
};

const styles = StyleSheet.create({
  selector: {flexDirection: 'row', alignItems: 'center'},
  week: {flex: 1, justifyContent: 'center'},
  text: {textAlign: 'center'},
});

export default WeekSelector;
