import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space, TOUCH_TARGET} from '../theme';
import IconButton from './IconButton';
import Label from './Label';

export interface PageProps {
  title: string;
  onBack?(): void;
  /** Stands at the end of the title's line. */
  accessory?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const Page = ({title, onBack, accessory, footer, children}: PageProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}>
      <View
        style={[styles.fill, {paddingTop: insets.top, paddingBottom: bottom}]}>
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Label
            role="heading"
            variant="headline"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.fill}>
            {title}
          </Label>
          {accessory}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  back: {marginLeft: -space.md, marginRight: -space.xs},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.panel,
  },
});

export default Page;
