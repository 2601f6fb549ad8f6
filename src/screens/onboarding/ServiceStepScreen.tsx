import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PickerFooter from '../../components/pickers/PickerFooter';
import ServicePicker from '../../components/pickers/ServicePicker';
import {useKnownProfile, useProfile} from '../../stores/hooks';
import {useAttempt} from '../useAttempt';
import StepPage from './StepPage';

const ServiceStepScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const save = useProfile(state => state.save);
  const [service, setService] = useState(useKnownProfile().service);
  const attempt = useAttempt();

  const next = () =>
    service &&
    attempt.run(
      () => save({service}),
      () => navigation.navigate('GenresStep'),
    );

  return (
    <StepPage
      step="ServiceStep"
      title={t('taste.service.title')}
      footer={
        <PickerFooter
          ready={service !== null}
          label={t('onboarding.next')}
          attempt={attempt}
          onPress={next}
        />
      }>
      <ServicePicker picked={service} onPick={setService} />
    </StepPage>
  );
};

export default ServiceStepScreen;
