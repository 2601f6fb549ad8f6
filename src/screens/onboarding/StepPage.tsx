import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import DisplayPanel from '../../components/DisplayPanel';
import Label from '../../components/Label';
import Page, {type PageProps} from '../../components/Page';
import {useSession} from '../../stores/hooks';
import {space} from '../../theme';
import {STEPS, type Step} from './steps';

interface StepPageProps extends PageProps {
  step: Step;
}

const StepPage = ({step, ...pageProps}: StepPageProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signOut = useSession(session => session.signOut);
  const index = STEPS.indexOf(step);
  const previousStep = STEPS[index - 1];
  const progress = {step: index + 1, steps: STEPS.length};

  function goBack() {
    if (previousStep) {
      // After a restart `previousStep` is not on the stack, and `popTo` opens it.
      navigation.dispatch(StackActions.popTo(previousStep));
    } else {
      // Settings is unreachable during onboarding, so this is the only way to change account.
      void signOut();
    }
  }

  return (
    <Page
      {...pageProps}
      onBack={goBack}
      accessory={
        <DisplayPanel style={styles.counter}>
          <Label
            aria-label={t('onboarding.step', progress)}
            variant="display"
            color="displayLight"
            maxFontSizeMultiplier={1.2}>
            {t('onboarding.counter', progress)}
          </Label>
        </DisplayPanel>
      }
    />
  );
};

const styles = StyleSheet.create({
  counter: {paddingHorizontal: space.md, paddingVertical: space.xs},
});

export default StepPage;
