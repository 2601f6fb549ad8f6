import {StyleSheet, Switch, View} from 'react-native';
import Icon, {type IconName} from '../../components/Icon';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import {colors, space} from '../../theme';

const TRACK = {false: colors.keyEdge, true: colors.displayLight};

interface RowProps {
  icon: IconName;
  title: string;
  detail?: string | null;
  warning?: boolean;
  /** Makes the whole row a switch. */
  isOn?: boolean;
  onPress(): void;
}

const Row = ({icon, title, detail, warning, isOn, onPress}: RowProps) => (
  <Tappable
    role={isOn === undefined ? 'button' : 'switch'}
    aria-label={detail ? `${title}, ${detail}` : title}
    aria-checked={isOn}
    onPress={() => onPress()}
    style={styles.row}>
    <Icon name={icon} color={warning ? 'pink' : 'muted'} />
    <View style={styles.words}>
      <Label variant="title" color={warning ? 'pink' : 'paper'}>
        {title}
      </Label>
      {detail && (
        <Label variant="detail" color="muted" numberOfLines={2}>
          {detail}
        </Label>
      )}
    </View>
    {isOn === undefined ? (
      <Icon name="chevron-right" color="muted" />
    ) : (
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={isOn}
          trackColor={TRACK}
          thumbColor={isOn ? colors.display : colors.muted}
          ios_backgroundColor={TRACK.false}
        />
      </View>
    )}
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    backgroundColor: colors.panel,
  },
  words: {flex: 1},
  untouchable: {pointerEvents: 'none'},
});

export default Row;
