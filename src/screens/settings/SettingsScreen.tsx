import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Label from '../../components/Label';
import Page from '../../components/Page';
import PageScroll from '../../components/PageScroll';
import {useKnownProfile, useNotices, useProfile} from '../../stores/hooks';
import AccountRows from './AccountRows';
import Row from './Row';
import RowGroup from './RowGroup';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {service, genres, artists, notifyFriday, analyticsConsent} =
    useKnownProfile();
  const prefer = useProfile(state => state.prefer);
  const {permission, openSystemSettings} = useNotices(notices => notices);

  return (
    <Page title={t('common.tabs.Settings')}>
      <PageScroll>
        <RowGroup title={t('settings.taste')}>
          <Row
            icon="headphones"
            title={t('settings.service')}
            detail={service && t(`common.services.${service}`)}
            onPress={() => navigation.navigate('Service')}
          />
          <Row
            icon="tag-outline"
            title={t('taste.genres.title')}
            detail={genres.join(', ')}
            onPress={() => navigation.navigate('Genres')}
          />
          <Row
            icon="account-music-outline"
            title={t('taste.artists.title')}
            detail={t('settings.following', {count: artists.length})}
            onPress={() => navigation.navigate('Artists')}
          />
        </RowGroup>
        <RowGroup title={t('settings.permissions')}>
          <Row
            icon="bell-outline"
            title={t('settings.notify')}
            detail={t('settings.notifyDetail')}
            isOn={notifyFriday}
            onPress={() => prefer({notifyFriday: !notifyFriday})}
          />
          {permission === 'denied' && (
            <Row
              warning
              icon="bell-off-outline"
              title={t('settings.notificationsOff')}
              onPress={openSystemSettings}
            />
          )}
          <Row
            icon="chart-bar"
            title={t('settings.analytics')}
            detail={t('settings.analyticsDetail')}
            isOn={analyticsConsent}
            onPress={() => prefer({analyticsConsent: !analyticsConsent})}
          />
        </RowGroup>
        <AccountRows />
        <Label variant="detail" color="muted">
          {t('settings.credit')}
        </Label>
      </PageScroll>
    </Page>
  );
};

export default SettingsScreen;
