import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {space} from '../theme';
import Icon, {type IconName} from './Icon';
import Key from './Key';
import Label from './Label';
import Spinner from './Spinner';

interface StatusPanelProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** With neither `icon` nor `illustration`, the panel shows a spinner. */
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  hint?: string;
  action?: {label: string; onPress(): void; busy?: boolean};
}

/** A screen's loading, empty or error state. */
const StatusPanel = ({
  icon,
  illustration,
  title,
  hint,
  action,
  refreshControl,
}: StatusPanelProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    refreshControl={refreshControl}
    contentContainerStyle={styles.panel}>
    {illustration}
    {icon && <Icon name={icon} size={56} color="muted" />}
    {!illustration && !icon && <Spinner size="large" />}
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
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  centred: {textAlign: 'center'},
  action: {minWidth: 180, marginTop: space.md},
});

export default StatusPanel;
