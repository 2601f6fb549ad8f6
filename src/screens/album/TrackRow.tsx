import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Spinner from '../../components/Spinner';
import Tappable from '../../components/Tappable';
import type {Clip} from '../../services/PreviewLinks';
import {isRunning, isSameClip, SILENCE} from '../../services/PreviewService';
import {usePreview} from '../../stores/hooks';
import {colors, DISABLED_OPACITY, space} from '../../theme';

const PLAY_KEY = 36;

const asMinutes = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const TrackRow = (clip: Clip) => {
  const {t} = useTranslation();
  const toggle = usePreview(preview => preview.toggle);
  const playback = usePreview(state =>
    isSameClip(state.clip, clip) ? state : SILENCE,
  );
  const {position, title, durationSec, previewUrl} = clip.track;
  const running = isRunning(playback);
  const progress = playback.positionSec / playback.lengthSec;
  const color = running ? 'displayLight' : 'paper';

  return (
    <Tappable
      aria-label={t(running ? 'album.pause' : 'album.play', {title})}
      disabled={!previewUrl}
      onPress={() => toggle(clip)}
      style={styles.row}>
      <Label variant="display" color="displayLight" maxFontSizeMultiplier={1.3}>
        {String(position).padStart(2, '0')}
      </Label>
      <View style={styles.text}>
        <Label variant="title" color={previewUrl ? color : 'muted'}>
          {title}
        </Label>
        {!previewUrl && (
          <Label variant="detail" color="muted">
            {t('messages.preview_missing')}
          </Label>
        )}
      </View>
      {durationSec > 0 && (
        <Label variant="detail" color="muted" maxFontSizeMultiplier={1.3}>
          {asMinutes(durationSec)}
        </Label>
      )}
      <View style={[styles.playKey, !previewUrl && styles.disabled]}>
        {playback.status === 'loading' ? (
          <Spinner />
        ) : (
          <Icon name={running ? 'pause' : 'play'} size={22} color={color} />
        )}
      </View>
      <View style={[styles.progress, {width: `${100 * progress}%`}]} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.panel,
  },
  text: {flex: 1},
  playKey: {
    width: PLAY_KEY,
    height: PLAY_KEY,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PLAY_KEY / 2,
    backgroundColor: colors.key,
  },
  disabled: {opacity: DISABLED_OPACITY},
  progress: {
    position: 'absolute',
    bottom: -2,
    left: 0,
    height: 2,
    backgroundColor: colors.displayLight,
  },
});

export default TrackRow;
