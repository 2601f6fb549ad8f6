import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import Cassette from '../../components/Cassette';
import Key from '../../components/Key';
import Label from '../../components/Label';
import Stripes from '../../components/Stripes';
import {space} from '../../theme';

const MARGIN = 28;
const MAX_CONTENT_WIDTH = 374;
/** Font sizes as ratios of the content width, so that the text wraps the same on every phone. */
const NAME_SIZE_RATIO = 0.158;
const PITCH_SIZE_RATIO = 0.058;

const WelcomeScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const width = Math.min(
    useSafeAreaFrame().width - 2 * MARGIN,
    MAX_CONTENT_WIDTH,
  );
  const nameSize = width * NAME_SIZE_RATIO;
  const pitchSize = width * PITCH_SIZE_RATIO;

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Cassette width={width} label={t('welcome.tapeLabel')} />
        <Label
          role="heading"
          variant="headline"
          allowFontScaling={false}
          style={[
            styles.name,
            {fontSize: nameSize, lineHeight: nameSize * 1.2},
          ]}>
          {t('welcome.name')}
        </Label>
        <Stripes style={styles.stripes} />
        <Label style={{fontSize: pitchSize, lineHeight: pitchSize * 1.45}}>
          {t('welcome.pitch')}
        </Label>
      </ScrollView>
      <Key
        label={t('welcome.signIn')}
        onPress={() => navigation.navigate('Email')}
        style={styles.key}
      />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', padding: MARGIN},
  name: {marginTop: '13%'},
  stripes: {marginTop: space.xs, marginBottom: space.lg},
  key: {marginHorizontal: MARGIN, marginBottom: MARGIN},
});

export default WelcomeScreen;
