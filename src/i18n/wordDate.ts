import type {CalendarDate} from '@tapedrop/contract';
import type {TFunction} from 'i18next';

/** Read from the text itself: as an instant, 1 January is still December in Los Angeles. */
export function wordDate(
  t: TFunction,
  date: CalendarDate,
  form: 'shortDate' | 'fullDate' = 'shortDate',
): string {
  const [year, month, day] = date.split('-');
  return t(`common.${form}`, {
    year,
    month: t('common.months').split(' ')[Number(month) - 1],
    day: Number(day),
  });
}
