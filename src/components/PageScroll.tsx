import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme';

/** A page's content, when it is not a list. */
const PageScroll = ({children}: {children: ReactNode}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});

export default PageScroll;
