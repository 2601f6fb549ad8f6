import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import {isRunning} from '../../services/PreviewService';
import {useDeck, useLatch, usePreview} from '../../stores/hooks';
import {colors, DISABLED_OPACITY} from '../../theme';
import PlayRing from './PlayRing';

const PlayKey = () => {
  const {t} = useTranslation();
  const canPlay = useDeck(({cards}) => Boolean(cards[0]?.previewTrack));
  const running = usePreview(isRunning);
  const loading = usePreview(({status}) => status === 'loading');
  const pressPlay = useLatch(latch => latch.pressPlay);

  return (
    <View style={!canPlay && styles.disabled}>
      <PlayRing />
      <Pressable
        role="button"
        aria-label={t(running ? 'deck.keys.pause' : 'deck.keys.play')}
        aria-busy={loading}
        disabled={!canPlay}
        onPress={pressPlay}
        style={({pressed}) => [styles.key, pressed && styles.sunk]}>
        <Icon
          name={running ? 'pause' : 'play'}
          size={36}
          color={loading ? 'muted' : 'paper'}
        />
      </Pressable>
    </View>
  );
};

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    inset: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: colors.panel,
  },
  sunk: {transform: [{scale: 0.9}]},
  disabled: {opacity: DISABLED_OPACITY},
});

export default memo(PlayKey);
