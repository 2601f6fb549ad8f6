import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors, stripes} from '../theme';

const HUBS = [36, 64];

/** A cassette with nothing on its label. It fills its parent. */
const BlankTape = () => (
  <Svg testID="blank-tape" width="100%" height="100%" viewBox="0 0 100 100">
    <Rect x={10} y={24} width={80} height={52} rx={4} fill={colors.body} />
    <Rect x={15} y={29} width={70} height={33} rx={2} fill={colors.paper} />
    <Path d="M20 39H80" stroke={colors.paperRule} strokeWidth={0.8} />
    {stripes.map((stroke, index) => (
      <Path
        key={stroke}
        d={`M15 ${47.5 + 3 * index}H85`}
        stroke={stroke}
        strokeWidth={3}
      />
    ))}
    <Rect x={28.5} y={43} width={43} height={15} rx={7.5} fill={colors.body} />
    <Rect x={44} y={47} width={12} height={7} fill={colors.tape} />
    {HUBS.map(cx => (
      <Circle
        key={cx}
        cx={cx}
        cy={50.5}
        r={4}
        fill="none"
        stroke={colors.paper}
        strokeWidth={2}
      />
    ))}
    <Path d="M28 76l3-10h38l3 10z" fill={colors.panel} />
  </Svg>
);

export default BlankTape;
