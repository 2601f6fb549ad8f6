import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Label from '../Label';
import Stripes from '../Stripes';

interface QuestionProps {
  text: string;
  intro: string;
}

const Question = ({text, intro}: QuestionProps) => (
  <View style={styles.question}>
    <Label variant="marker" maxFontSizeMultiplier={1.3}>
      {text}
    </Label>
    <Stripes />
    <Label color="muted">{intro}</Label>
  </View>
);

const styles = StyleSheet.create({
  question: {gap: space.sm},
});

export default Question;
