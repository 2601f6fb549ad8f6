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
  const count = useSync(sync => sync.unsentCount);
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);

  return (
    <RowGroup title={t('settings.account')}>
      <Row
        icon="logout"
        title={t('settings.signOut')}
        detail={email}
        onPress={count > 0 ? () => setAsking('signOut') : signOut}
      />
      <Row
        warning
        icon="delete-outline"
        title={t('settings.delete')}
        onPress={() => setAsking('delete')}
      />
      <ConfirmSheet
        visible={asking === 'signOut'}
        title={t('settings.signOutQuestion')}
        warning={t('settings.unsent', {count})}
        confirmLabel={t('settings.signOutNow')}
        onConfirm={signOut}
        onClose={() => setAsking(null)}
      />
      <ConfirmSheet
        visible={asking === 'delete'}
        title={t('settings.deleteQuestion')}
        warning={t('settings.deleteWarning')}
        confirmLabel={t('settings.deleteForGood')}
        onConfirm={deleteAccount}
        onClose={() => setAsking(null)}
      />
    </RowGroup>
  );
};

export default AccountRows;
