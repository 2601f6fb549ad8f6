import {Image} from 'expo-image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useKnownProfile, useSession, useSync} from '../../stores/hooks';
import ConfirmSheet from './ConfirmSheet';
import Row from './Row';
import RowGroup from './RowGroup';

const AccountRows = () => {
  const {t} = useTranslation();
  const {email} = useKnownProfile();
  const {signOut, deleteAccount} = useSession(session => session);
  const unsentCount = useSync(sync => sync.unsentCount);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);

  async function deleteAccountAndCovers() {
    await deleteAccount();
    // Cached covers would reveal the listener's deck and shelf.
    await Image.clearDiskCache();
  }

  return (
    <RowGroup title={t('settings.account')}>
      <Row
        icon="logout"
        title={t('settings.signOut')}
        detail={email}
        onPress={unsentCount > 0 ? () => setOpenSheet('signOut') : signOut}
      />
      <Row
        warning
        icon="delete-outline"
        title={t('settings.delete')}
        onPress={() => setOpenSheet('delete')}
      />
      <ConfirmSheet
        visible={openSheet === 'signOut'}
        title={t('settings.signOutQuestion')}
        warning={t('settings.unsent', {count: unsentCount})}
        confirmLabel={t('settings.signOutNow')}
        onConfirm={signOut}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        title={t('settings.deleteQuestion')}
        warning={t('settings.deleteWarning')}
        confirmLabel={t('settings.deleteForGood')}
        onConfirm={deleteAccountAndCovers}
        onClose={() => setOpenSheet(null)}
      />
    </RowGroup>
  );
};

export default AccountRows;
