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
  const {awaitsDeal, isCutOff} = useDeckStatus();
  const [underFinger, setUnderFinger] = useState<number | null>(null);
  const shown = underFinger ?? distance;

  const commit = useCallback(
    (chosen: number) => {
      if (chosen !== distance) {
        prefer({distance: chosen});
      }
    },
    [distance, prefer],
  );

  return (
    <DisplayPanel style={styles.panel}>
      <View style={styles.row}>
        <DeckLabel variant="display" color="displayLight">
          {t('deck.dial.reading', {distance: shown})}
        </DeckLabel>
        <TapeCounter />
      </View>
      <DistanceDial value={shown} onSlide={setUnderFinger} onCommit={commit} />
      <View aria-live="polite" style={styles.row}>
        {awaitsDeal && isCutOff && underFinger === null ? (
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
  panel: {paddingHorizontal: 14, paddingVertical: space.sm},
  row: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default memo(DeckDisplay);
