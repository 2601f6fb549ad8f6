import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../theme';

const TEETH =
  'M0-4.4V-8M0 4.4V8M3.8-2.2 6.9-4M-3.8 2.2-6.9 4M3.8 2.2 6.9 4M-3.8-2.2-6.9-4';

interface ReelProps {
  size: number;
}

/** The toothed hub of a cassette. */
const Reel = ({size}: ReelProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="-10 -10 20 20">
    <Circle r={8.4} fill={colors.ink} stroke={colors.paper} strokeWidth={3.2} />
    <Path d={TEETH} stroke={colors.paper} strokeWidth={2} />
  </Svg>
);

export default Reel;
