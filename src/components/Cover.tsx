import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useConditions} from '../stores/hooks';
import {colors} from '../theme';
import BlankTape from './BlankTape';

interface CoverProps {
  url: string | null;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
}

/** An album's artwork. Decoration only: the title stands beside it. */
const Cover = ({url, style}: CoverProps) => {
  const online = useConditions(conditions => conditions.online);
  // A cover that failed offline is tried again on reconnect.
  const attempt = `${online} ${url}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View aria-hidden style={[styles.cover, style]}>
      {url && attempt !== failedAttempt ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          draggable={false}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <BlankTape />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {overflow: 'hidden', backgroundColor: colors.key},
});

export default Cover;
