import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DisplayPanel from '../../components/DisplayPanel';
import {useProfile} from '../../stores/hooks';
import {space} from '../../theme';
import DeckLabel from './DeckLabel';
import DistanceDial from './DistanceDial';
import TapeCounter from './TapeCounter';
import {useDeckStatus} from './useDeckStatus';

const DeckDisplay = () => {
  const {t} = useTranslation();
  const distance = useProfile(({profile}) => profile?.distance ?? 0);
  const prefer = useProfile(profile => profile.prefer);
  const {isDealPending, isDisconnected} = useDeckStatus();
  const [draggedDistance, setDraggedDistance] = useState<number | null>(null);
  const displayedDistance = draggedDistance ?? distance;

  const commitDistance = useCallback(
    (newDistance: number) => {
      if (newDistance !== distance) {
        prefer({distance: newDistance});
      }
    },
    [distance, prefer],
  );

  return (
    <DisplayPanel style={styles.panel}>
      <View style={styles.row}>
        <DeckLabel variant="display" color="displayLight">
          {t('deck.dial.reading', {distance: displayedDistance})}
        </DeckLabel>
        <TapeCounter />
      </View>
      <DistanceDial
        value={displayedDistance}
        onSlide={setDraggedDistance}
        onCommit={commitDistance}
      />
      <View aria-live="polite" style={styles.row}>
        {isDealPending && isDisconnected && draggedDistance === null ? (
          <DeckLabel variant="caption" color="yellow">
            {t('deck.dial.waiting')}
          </DeckLabel>
        ) : (
          <>
            <DeckLabel variant="caption" color="muted">
              {t('deck.dial.near')}
            </DeckLabel>
            <DeckLabel variant="caption" color="muted">
              {t('deck.dial.far')}
            </DeckLabel>
          </>
        )}
      </View>
    </DisplayPanel>
  );
};

const styles = StyleSheet.create({
  panel: {overflow: 'hidden', paddingHorizontal: 14, paddingVertical: space.sm},
  row: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default memo(DeckDisplay);
