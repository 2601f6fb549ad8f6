import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import {colors, space} from '../theme';
import Icon, {type IconName} from './Icon';
import Key from './Key';
import Label from './Label';

interface StatusPanelProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Without an icon, a spinner turns. */
  icon?: IconName;
  title: string;
  hint?: string;
  action?: {label: string; onPress(): void; busy?: boolean};
}

/** What a screen shows while it is loading, empty or stuck. */
const StatusPanel = ({
  icon,
  title,
  hint,
  action,
  refreshControl,
}: StatusPanelProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    refreshControl={refreshControl}
    contentContainerStyle={styles.panel}>
    {icon ? (
      <Icon name={icon} size={56} color="muted" />
    ) : (
      <ActivityIndicator aria-hidden size="large" color={colors.displayLight} />
    )}
    <Label variant="title" style={styles.centred}>
      {title}
    </Label>
    {hint && (
      <Label variant="detail" color="muted" style={styles.centred}>
        {hint}
      </Label>
    )}
    {action && <Key {...action} style={styles.action} />}
  </ScrollView>
);

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  centred: {textAlign: 'center'},
  action: {minWidth: 180, marginTop: space.md},
});

export default StatusPanel;
