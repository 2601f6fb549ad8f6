import type {CalendarDate} from '@tapedrop/contract';
import i18n from '../i18n';
import type {Ports} from '../types/ports';
import {openAccountStorage} from './AccountStorage';

export const wordFridayNotice = (albumCount: number) => ({
  id: 'friday',
  title: i18n.t('friday.noticeTitle'),
  body: i18n.t('friday.notice', {count: albumCount}),
});

/** Shows this week's notice if the server has one due, once. It runs with no screen and no store open. */
export async function showDueFridayNotice({
  backend,
  keychain,
  notifications,
  storage,
}: Ports): Promise<void> {
  const session = await keychain.load();
  if (!session || (await notifications.getPermission()) !== 'granted') {
    return;
  }
  const {notice} = await backend.signedInWith(session.token).getDropNotice();
  const isStillSignedIn = (await keychain.load())?.token === session.token;
  if (!notice || !isStillSignedIn) {
    return;
  }

  const account = openAccountStorage(storage, session.userId);
  const announcedWeek = account.cache<CalendarDate>('announcedWeek');
  if ((await announcedWeek.load()) !== notice.weekOf) {
    await notifications.show(wordFridayNotice(notice.albumCount));
    await announcedWeek.save(notice.weekOf);
  }
}
