import {StyleSheet, View, type ViewProps} from 'react-native';
import {stripes} from '../theme';

const Stripes = ({style}: Pick<ViewProps, 'style'>) => (
  <View style={style}>
    {stripes.map(backgroundColor => (
      <View key={backgroundColor} style={[styles.stripe, {backgroundColor}]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  stripe: {height: 3},
});

export default Stripes;
