import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius} from '../theme';

/** The player's lit display. */
const DisplayPanel = ({style, ...props}: ViewProps) => (
  <View style={[styles.panel, style]} {...props} />
);

const styles = StyleSheet.create({
  panel: {
    borderWidth: 2,
    borderColor: colors.key,
    borderRadius: radius.md,
    backgroundColor: colors.display,
  },
});

export default DisplayPanel;
