import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Page from '../../components/Page';
import ServicePicker from '../../components/pickers/ServicePicker';
import {useKnownProfile, useProfile} from '../../stores/hooks';

const ServiceScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useKnownProfile();
  const prefer = useProfile(state => state.prefer);
  return (
    <Page title={t('taste.service.title')} onBack={navigation.goBack}>
      <ServicePicker
        picked={profile.service}
        onPick={service => prefer({service})}
      />
    </Page>
  );
};

export default ServiceScreen;
