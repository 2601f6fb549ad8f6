import Svg, {Circle, Path} from 'react-native-svg';
import {colors, stripes} from '../../theme';

const SHEEN = 'M0 0L48.5-6.8A49 49 0 0 1 48.5 6.8z';

/** A CD. It fills its parent. */
const Disc = () => (
  <Svg aria-hidden width="100%" height="100%" viewBox="-50 -50 100 100">
    <Circle
      r={49.5}
      fill={colors.disc}
      stroke={colors.muted}
      strokeWidth={0.8}
    />
    {stripes.map((fill, index) => (
      <Path
        key={fill}
        d={SHEEN}
        fill={fill}
        opacity={0.45}
        transform={`rotate(${16 * index - 50})`}
      />
    ))}
    <Path d={SHEEN} fill={colors.paper} opacity={0.7} transform="rotate(42)" />
    <Circle r={17} fill={colors.disc} stroke={colors.muted} strokeWidth={2} />
    <Circle
      r={6.5}
      fill={colors.paper}
      stroke={colors.muted}
      strokeWidth={0.8}
    />
  </Svg>
);

export default Disc;
