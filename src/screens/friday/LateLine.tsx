import type {CalendarDate} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import {useLastPresent} from '../../components/useLastPresent';
import {wordDate} from '../../i18n/wordDate';
import {useFriday} from '../../stores/hooks';
import {space, TOUCH_TARGET} from '../../theme';

interface LateLineProps {
  /** The week on show. */
  weekOf: CalendarDate;
}

/** Points to albums that reached a drop after it was built. */
const LateLine = ({weekOf}: LateLineProps) => {
  const {t} = useTranslation();
  const {history, showWeek} = useFriday(friday => friday);
  const lateWeeks = history.filter(week => week.lateCount > 0);
  const elsewhere = lateWeeks.find(week => week.weekOf !== weekOf);
  // The week on show counts as seen at once, but its line has to stay to be read.
  const here = useLastPresent(
    lateWeeks.find(week => week.weekOf === weekOf) ?? null,
  );

  const late = elsewhere ?? here;
  if (!late) {
    return null;
  }
  const line = (
    <View style={styles.line}>
      <Icon name="clock-plus-outline" size={20} color="displayLight" />
      <Label variant="subtitle" color="displayLight" style={styles.text}>
        {t('friday.late', {
          count: late.lateCount,
          date: wordDate(t, late.weekOf),
        })}
      </Label>
      {elsewhere && <Icon name="arrow-right" size={20} color="displayLight" />}
    </View>
  );
  return elsewhere ? (
    <Tappable onPress={() => showWeek(elsewhere.weekOf)} style={styles.snug}>
      {line}
    </Tappable>
  ) : (
    <View style={styles.snug}>{line}</View>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  snug: {marginBottom: -space.md},
  text: {flex: 1},
});

export default LateLine;
