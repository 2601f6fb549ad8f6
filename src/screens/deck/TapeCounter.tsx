import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDeck} from '../../stores/hooks';
import {colors, space} from '../../theme';
import DeckLabel from './DeckLabel';
import {useDeckStatus} from './useDeckStatus';

/** The number of cards left, or what the deck is waiting for. */
const TapeCounter = () => {
  const {t} = useTranslation();
  const count = useDeck(deck => deck.cards.length);
  const {status, refreshing, isCutOff} = useDeckStatus();
  const isWorking = !isCutOff && (refreshing || status !== 'ready');

  return (
    <View style={styles.counter}>
      {isWorking && count > 0 && (
        <ActivityIndicator
          aria-label={t('deck.status.refreshing')}
          color={colors.displayLight}
          style={styles.spinner}
        />
      )}
      <DeckLabel variant="display" color={isCutOff ? 'yellow' : 'displayLight'}>
        {status === 'ready'
          ? t('deck.status.tapes', {count})
          : t(`deck.status.${status}`)}
      </DeckLabel>
    </View>
  );
};

const styles = StyleSheet.create({
  counter: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  spinner: {transform: [{scale: 0.75}]},
});

export default TapeCounter;
