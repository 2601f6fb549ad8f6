import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import Label from './Label';
import Stripes from './Stripes';

interface NoteProps {
  title: string;
  text: string;
}

/** A few words of guidance, on a cassette's paper label. */
const Note = ({title, text}: NoteProps) => (
  <View aria-live="polite" style={styles.note}>
    <Label
      variant="marker"
      color="ink"
      maxFontSizeMultiplier={1.3}
      style={styles.line}>
      {title}
    </Label>
    <Stripes />
    <Label variant="detail" color="ink" style={styles.line}>
      {text}
    </Label>
  </View>
);

const styles = StyleSheet.create({
  note: {
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
  },
  line: {paddingHorizontal: space.lg},
});

export default Note;
