import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Label from '../../components/Label';
import {radius, space} from '../../theme';

interface RowGroupProps {
  title: string;
  children: ReactNode;
}

const RowGroup = ({title, children}: RowGroupProps) => (
  <View style={styles.group}>
    <Label role="heading" variant="display" color="displayLight">
      {title}
    </Label>
    <View style={styles.rows}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: space.xs},
  rows: {gap: 2, overflow: 'hidden', borderRadius: radius.lg},
});

export default RowGroup;
