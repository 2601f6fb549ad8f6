import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors, stripes} from '../theme';
import Label from './Label';
import Reel from './Reel';

const WIDTH = 330;
const HEIGHT = 210;
const REEL = {size: 42, top: 86, lefts: [77, 211]};
const HOLES = [105, 135, 195, 225];

export const CASSETTE_ASPECT_RATIO = WIDTH / HEIGHT;

interface CassetteProps extends Pick<ViewProps, 'style'> {
  width: number;
  label: string;
  isRotating?: boolean;
}

/** An illustration that screen readers skip, `label` included. */
const Cassette = ({width, label, isRotating, style}: CassetteProps) => {
  const scale = width / WIDTH;
  const labelLayout = {
    top: 25 * scale,
    left: 32 * scale,
    right: 20 * scale,
    fontSize: 26 * scale,
    lineHeight: 38 * scale,
  };
  return (
    <View aria-hidden style={[styles.cassette, style]}>
      <Svg
        width={width}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} rx={13} fill={colors.key} />
        <Rect
          x={18}
          y={16}
          width={294}
          height={142}
          rx={8}
          fill={colors.paper}
        />
        <Path d="M32 63H298" stroke={colors.paperRule} />
        {stripes.map((fill, index) => (
          <Rect
            key={fill}
            x={18}
            y={83 + 16 * index}
            width={294}
            height={16.5}
            fill={fill}
          />
        ))}
        <Rect
          x={70}
          y={79}
          width={190}
          height={56}
          rx={28}
          fill={colors.body}
        />
        <Rect x={128} y={91} width={74} height={32} fill={colors.panel} />
        <Path
          d="M128 91h26q7 16 0 32h-26zM202 91h-8q-7 16 0 32h8z"
          fill={colors.tape}
        />
        <Path d="M66 210l16-42h166l16 42z" fill={colors.panel} />
        {HOLES.map(cx => (
          <Circle key={cx} cx={cx} cy={194} r={5} fill={colors.keyEdge} />
        ))}
      </Svg>
      <Label
        variant="marker"
        color="ink"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.overlay, labelLayout]}>
        {label}
      </Label>
      {REEL.lefts.map(left => (
        <View
          key={left}
          style={[styles.overlay, {left: left * scale, top: REEL.top * scale}]}>
          <Reel size={REEL.size * scale} isRotating={isRotating} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  cassette: {alignSelf: 'center', transform: [{rotate: '-5deg'}]},
  overlay: {position: 'absolute'},
});

export default Cassette;
