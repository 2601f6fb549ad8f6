import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToast} from '../stores/hooks';
import {colors, radius, space} from '../theme';
import Icon from './Icon';
import Label from './Label';

const SHOWN_FOR_MS = 4000;

/** A short message over the top of any screen. Touches pass through it. */
const Toast = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {current, dismiss} = useToast(toast => toast);

  useEffect(() => {
    if (current) {
      AccessibilityInfo.announceForAccessibility(
        t(`messages.${current.message}`),
      );
      const timer = setTimeout(dismiss, SHOWN_FOR_MS);
      return () => clearTimeout(timer);
    }
  }, [current, dismiss, t]);

  if (!current) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, {top: insets.top + space.sm}]}>
      <Icon name="information-outline" color="ink" />
      <Label variant="title" color="ink" style={styles.text}>
        {t(`messages.${current.message}`)}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
    boxShadow: `0 4px 16px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  text: {flex: 1},
});

export default Toast;
