import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {space, type Color} from '../theme';
import Icon from './Icon';
import Label from './Label';

interface ErrorLineProps {
  text: string | null;
  color?: Color;
}

const ErrorLine = ({text, color = 'pink'}: ErrorLineProps) => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (!text) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={18} color={color} />
      <Label role="alert" variant="subtitle" color={color} style={styles.text}>
        {text}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  text: {flex: 1},
});

export default ErrorLine;
