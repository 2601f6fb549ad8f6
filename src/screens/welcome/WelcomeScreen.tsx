import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import Key from '../../components/Key';
import Label from '../../components/Label';
import Stripes from '../../components/Stripes';
import {space} from '../../theme';
import Cassette from './Cassette';

const MARGIN = 28;
const WIDEST_ART = 334;
const NAME_TO_WIDTH = 0.158;

const WelcomeScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const width = Math.min(useSafeAreaFrame().width - 2 * MARGIN, WIDEST_ART);
  const fontSize = width * NAME_TO_WIDTH;

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Cassette width={width} />
        <Label
          role="heading"
          variant="headline"
          allowFontScaling={false}
          style={[styles.name, {fontSize, lineHeight: fontSize * 1.2}]}>
          {t('welcome.name')}
        </Label>
        <Stripes style={styles.stripes} />
        <Label color="muted" style={styles.pitch}>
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
  pitch: {fontSize: 19, lineHeight: 27},
  key: {marginHorizontal: MARGIN, marginBottom: MARGIN},
});

export default WelcomeScreen;
