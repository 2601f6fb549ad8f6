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

const PADDING = 10;

interface CardFaceProps {
  card: Card;
  width: number;
  /** For short screens: the cover is square, with the Why button and the reels beside it. */
  isCompact: boolean;
  onSwipe(action: SwipeAction): void;
  onWhy(card: Card): void;
}

/** The content of a card, styled as a cassette's paper inlay. */
const CardFace = ({card, width, isCompact, onSwipe, onWhy}: CardFaceProps) => {
  const {t} = useTranslation();
  const {album} = card;
  return (
    <View style={styles.card}>
      <View style={styles.artwork}>
        <Cover
          url={album.coverUrl}
          style={isCompact ? styles.squareCover : styles.fullWidthCover}
        />
        {album.isPreRelease && (
          <View style={styles.badge}>
            <Badge text={t('common.preRelease')} fill="pink" />
          </View>
        )}
        <View style={isCompact ? styles.sidebar : styles.corner}>
          <WhyButton
            albumTitle={album.title}
            fill="ink"
            onPress={() => onWhy(card)}
          />
          {isCompact && <TapeWindow albumId={album.id} isVertical />}
        </View>
      </View>
      <Stripes style={styles.stripes} />
      <CardNotes
        card={card}
        width={width - 2 * PADDING}
        isCompact={isCompact}
        onSwipe={onSwipe}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: PADDING,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.paper,
    boxShadow: `0 2px 8px ${colors.scrim}`,
  },
  artwork: {flex: 1, flexDirection: 'row'},
  fullWidthCover: {flex: 1},
  squareCover: {height: '100%', maxWidth: '83%', aspectRatio: 1},
  badge: {position: 'absolute', left: space.sm, bottom: space.sm},
  corner: {position: 'absolute', top: space.sm, right: space.sm},
  sidebar: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    marginVertical: 2,
    paddingVertical: space.xs,
    borderTopRightRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    backgroundColor: colors.key,
  },
  stripes: {marginTop: space.sm},
});

export default memo(CardFace);
