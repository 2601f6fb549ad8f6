import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useConditions} from '../stores/hooks';
import type {Freshness} from '../stores/mirror';
import {colors} from '../theme';
import Icon from './Icon';
import Label from './Label';

interface SyncMarkProps {
  source: Freshness;
  /** Keeps the spinner turning between polls. */
  building?: boolean;
}

/** Says, beside a page's title, that what is on show may not be the newest. */
const SyncMark = ({source, building}: SyncMarkProps) => {
  const {t} = useTranslation();
  const online = useConditions(conditions => conditions.online);

  if (online && (source.refreshing || (building && !source.failure))) {
    return (
      <ActivityIndicator
        aria-label={t('common.updating')}
        color={colors.displayLight}
      />
    );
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
