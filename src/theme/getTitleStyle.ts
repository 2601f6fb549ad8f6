import type {TextStyle} from 'react-native';
import {typography} from '.';

const LATIN_GLYPH_WIDTH_EM = 0.64;
const LINE_HEIGHT_EM = 1.26;
const FULL_WIDTH_CHARACTERS = /[\u2e80-\ud7ff]/g;
/** Scripts for which the marker font has no glyphs. */
const UNSUPPORTED_SCRIPTS = /[\u0370-\u1fff\u2e80-\ud7ff]/;
const FALLBACK_FONT: TextStyle = {fontFamily: 'System', fontWeight: '700'};

/** Returns the largest marker style at which `title` fits `width`. At the minimum size it wraps. */
export function getTitleStyle(
  title: string,
  width: number,
  isCompact = false,
): TextStyle {
  const [minSize, maxSize] = isCompact
    ? [15, 21]
    : [17, typography.marker.fontSize];
  const fullWidthCount = title.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  const titleWidthEm =
    fullWidthCount + (title.length - fullWidthCount) * LATIN_GLYPH_WIDTH_EM;
  const singleLineSize = Math.floor(width / titleWidthEm);
  const fontSize = Math.max(minSize, Math.min(singleLineSize, maxSize));
  return {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_EM),
    ...(UNSUPPORTED_SCRIPTS.test(title) && FALLBACK_FONT),
  };
}
