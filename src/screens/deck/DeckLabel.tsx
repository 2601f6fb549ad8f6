import type {ComponentProps} from 'react';
import Label from '../../components/Label';

/** The Deck cannot scroll, so its text grows only so far. The Why sheet repeats the card's at full size. */
const DeckLabel = (props: ComponentProps<typeof Label>) => (
  <Label numberOfLines={1} maxFontSizeMultiplier={1.3} {...props} />
);

export default DeckLabel;
