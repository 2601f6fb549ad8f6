import {Image} from 'expo-image';
import {useEffect, useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useConditions} from '../stores/hooks';
import {colors} from '../theme';
import BlankTape from './BlankTape';

interface CoverProps {
  url: string | null;
  /** Must set the size. */
  style?: StyleProp<ViewStyle>;
}

/** An album's artwork, or a placeholder if `url` is null or fails to load. Screen readers skip it. */
const Cover = ({url, style}: CoverProps) => {
  const online = useConditions(conditions => conditions.online);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  // Retries `failedUrl` on reconnect.
  useEffect(() => {
    if (online) {
      setFailedUrl(null);
    }
  }, [online]);

  return (
    <View aria-hidden style={[styles.cover, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          onError={() => setFailedUrl(url)}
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
