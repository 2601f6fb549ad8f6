import type {Card} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {wordReason} from '../../i18n/wordReason';
import type {SwipeAction} from '../../stores/swipeStore';
import {colors, space} from '../../theme';
import {getTitleStyle} from '../../theme/getTitleStyle';
import DeckLabel from './DeckLabel';
import TapeWindow from './TapeWindow';

const SWIPE_ACTIONS = ['keep', 'skip'] as const;

interface CardNotesProps {
  card: Card;
  width: number;
  isCompact: boolean;
  onSwipe(action: SwipeAction): void;
}

/** The card's text: one accessibility element, with keep and skip as custom actions. */
const CardNotes = ({card, width, isCompact, onSwipe}: CardNotesProps) => {
  const {t} = useTranslation();
  const {album, previewTrack} = card;
  const [firstReason] = card.reasons;
  const year = album.releaseDate.slice(0, 4);

  return (
    <View
      accessible
      accessibilityActions={SWIPE_ACTIONS.map(name => ({
        name,
        label: t(`deck.keys.${name}`),
      }))}
      onAccessibilityAction={({nativeEvent}) => {
        const action = SWIPE_ACTIONS.find(
          name => name === nativeEvent.actionName,
        );
        if (action) {
          onSwipe(action);
        }
      }}>
      <View style={isCompact ? styles.compactAlbum : styles.album}>
        <DeckLabel
          role="heading"
          variant="marker"
          color="ink"
          numberOfLines={isCompact ? 2 : 3}
          style={getTitleStyle(album.title, width, isCompact)}>
          {album.title}
        </DeckLabel>
        <View style={styles.row}>
          <View style={[styles.grow, isCompact && styles.row]}>
            <DeckLabel
              variant="title"
              color="ink"
              style={isCompact && styles.grow}>
              {album.artistName}
            </DeckLabel>
            <DeckLabel variant="detail" color="fadedInk">
              {isCompact
                ? year
                : t('deck.card.facts', {year, count: album.trackCount})}
            </DeckLabel>
          </View>
          {!isCompact && <TapeWindow albumId={album.id} />}
        </View>
      </View>
      <View style={styles.footer}>
        {firstReason && (
          <DeckLabel variant="caption" color="ink" numberOfLines={2}>
            {wordReason(t, firstReason).summary}
          </DeckLabel>
        )}
        <DeckLabel variant="detail" color="fadedInk" style={styles.preview}>
          {previewTrack
            ? t('deck.card.preview', {title: previewTrack.title})
            : t('messages.preview_missing')}
        </DeckLabel>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  album: {minHeight: 88, justifyContent: 'center', gap: 2, paddingVertical: 6},
  compactAlbum: {paddingVertical: 3},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  grow: {flex: 1},
  footer: {paddingTop: 5, borderTopWidth: 1, borderTopColor: colors.paperRule},
  preview: {fontSize: 13, lineHeight: 17},
});

export default CardNotes;
