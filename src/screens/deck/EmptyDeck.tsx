import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StatusPanel from '../../components/StatusPanel';
import {useDeck, useSync} from '../../stores/hooks';
import {colors, radius} from '../../theme';
import {useDeckStatus} from './useDeckStatus';

const Explanation = () => {
  const {t} = useTranslation();
  const {status, failure, refreshing} = useDeckStatus();
  const exhausted = useDeck(deck => deck.exhausted);
  const sync = useSync(state => state.sync);
  const tryAgain = {onPress: sync, busy: refreshing};
  const wordsFor = (
    state: 'offline' | 'building' | 'exhausted' | 'refilling',
  ) => ({
    title: t(`deck.empty.${state}.title`),
    hint: t(`deck.empty.${state}.hint`),
  });

  if (status === 'offline') {
    return <StatusPanel icon="wifi-off" {...wordsFor('offline')} />;
  }
  if (failure) {
    return (
      <StatusPanel
        icon="alert-circle-outline"
        title={t('deck.empty.failed.title')}
        hint={t(`messages.${failure}`)}
        action={{label: t('common.retry'), ...tryAgain}}
      />
    );
  }
  if (status === 'building') {
    return <StatusPanel {...wordsFor('building')} />;
  }
  if (exhausted) {
    return (
      <StatusPanel
        icon="cassette"
        {...wordsFor('exhausted')}
        action={{label: t('deck.empty.exhausted.action'), ...tryAgain}}
      />
    );
  }
  return <StatusPanel {...wordsFor('refilling')} />;
};

/** The player's well with no tape in it. */
const EmptyDeck = () => (
  <View style={styles.well}>
    <Explanation />
  </View>
);

const styles = StyleSheet.create({
  well: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radius.md,
    backgroundColor: colors.keyEdge,
  },
});

export default EmptyDeck;
