import {useTranslation} from 'react-i18next';
import StatusPanel from '../../components/StatusPanel';

const WelcomeScreen = () => {
  const {t} = useTranslation();
  return (
    <StatusPanel
      icon="cassette"
      title={t('welcome.name')}
      hint={t('welcome.signIn')}
    />
  );
};

export default WelcomeScreen;
