import {useTranslation} from 'react-i18next';
import {useConditions, useSync} from '../stores/hooks';
import type {Freshness} from '../stores/mirror';
import Icon from './Icon';
import Label from './Label';
import Spinner from './Spinner';

interface SyncMarkProps {
  source: Freshness;
  /** Keeps the spinner turning between polls. */
  building?: boolean;
}

/** A header indicator for data that may be stale: refreshing, offline or failed. */
const SyncMark = ({source, building}: SyncMarkProps) => {
  const {t} = useTranslation();
  const online = useConditions(conditions => conditions.online);
  const isFlushing = useSync(sync => sync.isFlushing);
  const isLoading =
    isFlushing || source.refreshing || (building && !source.failure);

  if (online && isLoading) {
    return <Spinner label={t('common.updating')} />;
  }
  if (online && !source.failure) {
    return null;
  }
  return (
    <>
      <Icon name="cloud-off-outline" size={18} color="muted" />
      <Label variant="caption" color="muted" maxFontSizeMultiplier={1}>
        {t(online ? 'common.outOfDate' : 'common.offline')}
      </Label>
    </>
  );
};

export default SyncMark;
