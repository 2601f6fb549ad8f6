import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Cassette, {CASSETTE_ASPECT_RATIO} from '../../components/Cassette';
import StatusPanel from '../../components/StatusPanel';
import {useDeck, useSync} from '../../stores/hooks';
import {colors, radius} from '../../theme';
import {useDeckStatus, type DeckStatus} from './useDeckStatus';

const CASSETTE_WIDTH_RATIO = 0.7;
const MIN_CASSETTE_HEIGHT = 56;
/** The height left for the title, the hint and the button. */
const RESERVED_HEIGHT = 210;

function getEmptyState(status: DeckStatus, isExhausted: boolean) {
  if (status === 'ready' || status === 'dealing') {
    return isExhausted ? 'exhausted' : 'refilling';
  }
  return status;
}

interface EmptyDeckProps {
  width: number;
  height: number;
}

/** Replaces the card stack, and says why it has no cards. */
const EmptyDeck = ({width, height}: EmptyDeckProps) => {
  const {t} = useTranslation();
  const {status, failure, refreshing} = useDeckStatus();
  const isExhausted = useDeck(deck => deck.exhausted);
  const syncAccount = useSync(sync => sync.sync);

  const state = getEmptyState(status, isExhausted);
  const isLoading = state === 'building' || state === 'refilling';
  const canRetry = state === 'failed' || state === 'exhausted';
  const cassetteWidth = Math.min(
    width * CASSETTE_WIDTH_RATIO,
    Math.max(MIN_CASSETTE_HEIGHT, height - RESERVED_HEIGHT) *
      CASSETTE_ASPECT_RATIO,
  );

  return (
    <View style={styles.container}>
      <StatusPanel
        illustration={
          <Cassette
            width={cassetteWidth}
            label={t(`deck.empty.${state}.tapeLabel`)}
            isRotating={isLoading}
            style={{marginBottom: cassetteWidth / 12}}
          />
        }
        title={t(`deck.empty.${state}.title`)}
        hint={
          state === 'failed'
            ? t(`messages.${failure ?? 'internal'}`)
            : t(`deck.empty.${state}.hint`)
        }
        action={
          canRetry
            ? {
                label: t(`deck.empty.${state}.action`),
                onPress: syncAccount,
                busy: refreshing,
              }
            : undefined
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radius.md,
    backgroundColor: colors.keyEdge,
  },
});

export default EmptyDeck;
