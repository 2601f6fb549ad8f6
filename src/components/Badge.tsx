import {StyleSheet, View} from 'react-native';
import {colors, radius, space, type Color} from '../theme';
import Label from './Label';

interface BadgeProps {
  text: string;
  fill: Color;
}

const Badge = ({text, fill}: BadgeProps) => (
  <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
    <Label
      variant="caption"
      color="ink"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}>
      {text}
    </Label>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
});

export default Badge;
