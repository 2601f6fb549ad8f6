import {useTranslation} from 'react-i18next';
import type {Freshness} from '../stores/mirror';
import StatusPanel from './StatusPanel';

interface PendingPanelProps {
  source: Freshness & {refresh(): void};
}

/** Stands in for data that has not arrived: a spinner, or why it failed. */
const PendingPanel = ({source}: PendingPanelProps) => {
  const {t} = useTranslation();
  if (!source.failure) {
    return <StatusPanel title={t('common.loading')} />;
  }
  return (
    <StatusPanel
      icon="cloud-off-outline"
      title={t('common.loadFailed')}
      hint={t(`messages.${source.failure}`)}
      action={{
        label: t('common.retry'),
        onPress: source.refresh,
        busy: source.refreshing,
      }}
    />
  );
};

export default PendingPanel;
