import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, space, TOUCH_TARGET} from '../theme';
import Cover from './Cover';
import IconButton from './IconButton';
import Label from './Label';
import Stripes from './Stripes';

const SLIDE = {duration: 260, easing: Easing.out(Easing.cubic)};

interface SheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Null draws a blank tape; without it there is no picture. */
  coverUrl?: string | null;
  children: ReactNode;
}

const Paper = ({
  visible,
  onClose,
  title,
  subtitle,
  coverUrl,
  children,
}: SheetProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const hiddenPercent = useSharedValue(100);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateY: `${hiddenPercent.get()}%`}],
  }));
  useEffect(() => {
    hiddenPercent.set(withTiming(visible ? 0 : 100, SLIDE));
  }, [hiddenPercent, visible]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.paper, {marginTop: insets.top + TOUCH_TARGET}, slide]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + space.lg},
        ]}>
        <View style={styles.header}>
          {coverUrl !== undefined && (
            <Cover url={coverUrl} style={styles.cover} />
          )}
          <View style={styles.headings}>
            <Label
              role="heading"
              variant="marker"
              color="ink"
              maxFontSizeMultiplier={1.3}
              style={styles.title}>
              {title}
            </Label>
            {subtitle !== undefined && (
              <Label variant="detail" color="fadedInk">
                {subtitle}
              </Label>
            )}
          </View>
          <IconButton
            icon="close"
            color="ink"
            label={t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
        <Stripes style={styles.stripes} />
        {children}
      </ScrollView>
    </Animated.View>
  );
};

/** A modal bottom sheet. */
const Sheet = (props: SheetProps) => {
  const {visible, onClose} = props;
  const navigation = useNavigation();
  // A Modal covers every screen, so it would hide the one that a notification opens.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={visible}
      onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Paper {...props} />
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  paper: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  content: {padding: 20},
  header: {flexDirection: 'row', gap: space.md},
  cover: {width: 56, height: 56},
  headings: {flex: 1, justifyContent: 'center'},
  title: {marginRight: TOUCH_TARGET - space.md, fontSize: 24},
  close: {position: 'absolute', top: -space.xs, right: -space.md},
  stripes: {marginTop: space.md},
});

export default Sheet;
