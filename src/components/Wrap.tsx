import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

/** Lays chips or badges out in as many rows as they need. */
const Wrap = ({style, ...props}: ViewProps) => (
  <View style={[styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});

export default Wrap;
