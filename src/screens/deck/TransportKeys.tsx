import type {Card} from '@tapedrop/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Key from '../../components/Key';
import {useSwipes} from '../../stores/hooks';
import type {SwipeAction} from '../../stores/swipeStore';
import {space} from '../../theme';
import PlayKey from './PlayKey';

interface TransportKeysProps {
  topCard: Card | undefined;
  onSwipe(card: Card, action: SwipeAction): void;
  onUndo(): void;
}

const TransportKeys = ({topCard, onSwipe, onUndo}: TransportKeysProps) => {
  const {t} = useTranslation();
  const canUndo = useSwipes(({history}) => history.length > 0);

  return (
    <View style={styles.keys}>
      <Key
        stacked
        tone="plain"
        icon="rewind"
        label={t('deck.keys.undo')}
        disabled={!canUndo}
        onPress={onUndo}
        style={styles.undo}
      />
      <Key
        stacked
        tone="warning"
        icon="eject"
        label={t('deck.keys.skip')}
        disabled={!topCard}
        onPress={() => topCard && onSwipe(topCard, 'skip')}
        style={styles.skip}
      />
      <PlayKey />
      <Key
        stacked
        icon="fast-forward"
        label={t('deck.keys.keep')}
        disabled={!topCard}
        onPress={() => topCard && onSwipe(topCard, 'keep')}
        style={styles.keep}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  keys: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  undo: {flex: 4, minWidth: 52},
  skip: {flex: 5},
  keep: {flex: 6},
});

export default memo(TransportKeys);
