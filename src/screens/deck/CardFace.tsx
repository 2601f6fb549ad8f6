import type {Card} from '@tapedrop/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../components/Badge';
import Cover from '../../components/Cover';
import Stripes from '../../components/Stripes';
import WhyButton from '../../components/WhyButton';
import type {SwipeAction} from '../../stores/swipeStore';
import {colors, radius, space} from '../../theme';
import CardNotes from './CardNotes';
import TapeWindow from './TapeWindow';

const MARGIN = 10;

interface CardFaceProps {
  card: Card;
  width: number;
  /** On a short screen the reels stand beside the cover, which leaves it more height. */
  compact: boolean;
  onSwipe(action: SwipeAction): void;
  onWhy(card: Card): void;
}

/** An album as a cassette's paper inlay. */
const CardFace = ({card, width, compact, onSwipe, onWhy}: CardFaceProps) => {
  const {t} = useTranslation();
  const {album} = card;
  return (
    <View style={styles.inlay}>
      <View style={styles.front}>
        <Cover url={album.coverUrl} style={styles.cover} />
        {album.isPreRelease && (
          <View style={styles.badge}>
            <Badge text={t('common.preRelease')} fill="pink" />
          </View>
        )}
        <View style={compact ? styles.spine : styles.corner}>
          <WhyButton
            albumTitle={album.title}
            fill="ink"
            onPress={() => onWhy(card)}
          />
          {compact && <TapeWindow albumId={album.id} upright />}
        </View>
      </View>
      <Stripes style={styles.stripes} />
      <CardNotes
        card={card}
        width={width - 2 * MARGIN}
        compact={compact}
        onSwipe={onSwipe}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  inlay: {
    flex: 1,
    padding: MARGIN,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
    boxShadow: `0 2px 8px ${colors.scrim}`,
  },
  front: {flex: 1, flexDirection: 'row', gap: space.sm},
  cover: {flex: 1},
  badge: {position: 'absolute', left: space.sm, bottom: space.sm},
  corner: {position: 'absolute', top: space.sm, right: space.sm},
  spine: {alignItems: 'center', justifyContent: 'space-between', gap: space.xs},
  stripes: {marginTop: space.sm},
});

export default memo(CardFace);
