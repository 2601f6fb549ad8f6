import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import DisplayPanel from '../../components/DisplayPanel';
import Label from '../../components/Label';
import Page, {type PageProps} from '../../components/Page';
import {space} from '../../theme';
import {STEPS, type Step} from './steps';

interface StepPageProps extends PageProps {
  step: Step;
}

const StepPage = ({step, ...page}: StepPageProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];
  const place = {step: index + 1, steps: STEPS.length};

  return (
    <Page
      {...page}
      // After a restart the earlier steps are not on the stack; popTo then opens them.
      onBack={
        previous && (() => navigation.dispatch(StackActions.popTo(previous)))
      }
      accessory={
        <DisplayPanel style={styles.counter}>
          <Label
            aria-label={t('onboarding.step', place)}
            variant="display"
            color="displayLight"
            maxFontSizeMultiplier={1.2}>
            {t('onboarding.counter', place)}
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
