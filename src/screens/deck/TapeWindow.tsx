import {StyleSheet, View} from 'react-native';
import Reel from '../../components/Reel';
import {usePreview} from '../../stores/hooks';
import {colors} from '../../theme';

const REEL_SIZE = 24;
/** In points, for the supply reel and the take-up reel. */
const TAPE_THICKNESSES = [15, 6];

interface TapeWindowProps {
  albumId: string;
  isVertical?: boolean;
}

/** Two reels that rotate while the preview of `albumId` plays. */
const TapeWindow = ({albumId, isVertical}: TapeWindowProps) => {
  const isPlaying = usePreview(
    ({status, clip}) => status === 'playing' && clip?.albumId === albumId,
  );

  return (
    <View
      style={[styles.window, isVertical ? styles.vertical : styles.horizontal]}>
      {TAPE_THICKNESSES.map(thickness => (
        <View
          key={thickness}
          style={[styles.tape, {margin: -thickness, padding: thickness}]}>
          <Reel size={REEL_SIZE} isRotating={isPlaying} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 5,
    overflow: 'hidden',
    borderRadius: REEL_SIZE,
    backgroundColor: colors.ink,
  },
  horizontal: {width: 92, flexDirection: 'row'},
  vertical: {flexGrow: 1, minHeight: 66, maxHeight: 120},
  tape: {borderRadius: '50%', backgroundColor: colors.tape},
});

export default TapeWindow;
