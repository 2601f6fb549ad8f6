import type {CalendarDate} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Sheet from '../../components/Sheet';
import Tappable from '../../components/Tappable';
import {wordDate} from '../../i18n/wordDate';
import {useFriday} from '../../stores/hooks';
import {colors, space} from '../../theme';

interface HistorySheetProps {
  visible: boolean;
  /** The week on show. */
  weekOf: CalendarDate;
  onClose(): void;
}

const HistorySheet = ({visible, weekOf, onClose}: HistorySheetProps) => {
  const {t} = useTranslation();
  const {history, showWeek} = useFriday(friday => friday);

  return (
    <Sheet visible={visible} onClose={onClose} title={t('friday.history')}>
      {history.map((week, index) => {
        const isShown = week.weekOf === weekOf;
        return (
          <Tappable
            key={week.weekOf}
            role="radio"
            aria-checked={isShown}
            onPress={() => {
              showWeek(week.weekOf);
              onClose();
            }}
            style={[styles.week, index > 0 && styles.ruled]}>
            <Icon
              name={isShown ? 'radiobox-marked' : 'radiobox-blank'}
              color="ink"
            />
            <Label variant="title" color="ink" style={styles.date}>
              {wordDate(t, week.weekOf, 'fullDate')}
            </Label>
            <Label variant="detail" color="fadedInk">
              {t('friday.albums', {count: week.albumCount})}
            </Label>
          </Tappable>
        );
      })}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  week: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  ruled: {borderTopWidth: 1, borderTopColor: colors.paperRule},
  date: {flex: 1},
});

export default HistorySheet;
