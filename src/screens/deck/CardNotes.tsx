import type {Card} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {wordReason} from '../../i18n/wordReason';
import type {SwipeAction} from '../../stores/swipeStore';
import {colors, space} from '../../theme';
import DeckLabel from './DeckLabel';
import TapeWindow from './TapeWindow';
import {titleStyle} from './titleStyle';

const ACTIONS = ['keep', 'skip'] as const;

interface CardNotesProps {
  card: Card;
  width: number;
  compact: boolean;
  onSwipe(action: SwipeAction): void;
}

/** The writing on a card. A screen reader reads it as one item, which it can keep or skip. */
const CardNotes = ({card, width, compact, onSwipe}: CardNotesProps) => {
  const {t} = useTranslation();
  const {album, previewTrack} = card;
  const [reason] = card.reasons;

  return (
    <View
      accessible
      accessibilityActions={ACTIONS.map(name => ({
        name,
        label: t(`deck.keys.${name}`),
      }))}
      onAccessibilityAction={({nativeEvent}) => {
        const action = ACTIONS.find(name => name === nativeEvent.actionName);
        if (action) {
          onSwipe(action);
        }
      }}>
      <View style={compact ? styles.compactAlbum : styles.album}>
        <DeckLabel
          role="heading"
          variant="marker"
          color="ink"
          numberOfLines={compact ? 2 : 3}
          style={titleStyle(album.title, width, compact)}>
          {album.title}
        </DeckLabel>
        <View style={styles.row}>
          <View style={[styles.credits, compact && styles.row]}>
            <DeckLabel variant="title" color="ink" style={styles.artist}>
              {album.artistName}
            </DeckLabel>
            <DeckLabel variant="detail" color="fadedInk" style={styles.facts}>
              {t('deck.card.facts', {
                year: album.releaseDate.slice(0, 4),
                count: album.trackCount,
              })}
            </DeckLabel>
          </View>
          {!compact && <TapeWindow albumId={album.id} />}
        </View>
      </View>
      <View style={styles.footer}>
        {reason && (
          <DeckLabel variant="caption" color="ink" numberOfLines={2}>
            {wordReason(t, reason).summary}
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
  credits: {flex: 1, justifyContent: 'space-between'},
  artist: {flexShrink: 1},
  facts: {flexShrink: 0},
  footer: {paddingTop: 5, borderTopWidth: 1, borderTopColor: colors.paperRule},
  preview: {fontSize: 13, lineHeight: 17},
});

export default CardNotes;
