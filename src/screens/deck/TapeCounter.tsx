import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Spinner from '../../components/Spinner';
import {useDeck} from '../../stores/hooks';
import {space} from '../../theme';
import DeckLabel from './DeckLabel';
import {useDeckStatus} from './useDeckStatus';

/** Shows the card count, or the deck's status unless that is 'ready'. */
const TapeCounter = () => {
  const {t} = useTranslation();
  const count = useDeck(deck => deck.cards.length);
  const {status, refreshing, isDisconnected} = useDeckStatus();
  const isLoading = !isDisconnected && (refreshing || status !== 'ready');

  return (
    <View style={styles.counter}>
      {isLoading && count > 0 && (
        <Spinner label={t('deck.status.refreshing')} style={styles.spinner} />
      )}
      <DeckLabel
        variant="display"
        color={isDisconnected ? 'yellow' : 'displayLight'}>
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
