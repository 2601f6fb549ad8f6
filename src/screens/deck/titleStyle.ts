import type {TextStyle} from 'react-native';
import {typography} from '../../theme';

const LETTER_EMS = 0.64;
const SQUARE_LETTERS = /[\u2e80-\ud7ff]/g;
const NOT_IN_MARKER = /[\u0370-\u1fff\u2e80-\ud7ff]/;
const HEAVY_SYSTEM_FONT: TextStyle = {fontFamily: 'System', fontWeight: '700'};

/** Writes a title as large as fits one line. Below the smallest size it wraps instead. */
export function titleStyle(
  title: string,
  width: number,
  compact: boolean,
): TextStyle {
  const [smallest, largest] = compact
    ? [15, 21]
    : [17, typography.marker.fontSize];
  const squares = title.match(SQUARE_LETTERS)?.length ?? 0;
  const ems = squares + (title.length - squares) * LETTER_EMS;
  const fitting = Math.floor(width / ems);
  const fontSize = Math.max(smallest, Math.min(fitting, largest));
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.26),
    ...(NOT_IN_MARKER.test(title) && HEAVY_SYSTEM_FONT),
  };
}
