import type {Album, Reason} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {wordReason} from '../i18n/wordReason';
import {colors, space} from '../theme';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Sheet from './Sheet';
import {useLastPresent} from './useLastPresent';

const ICONS: Record<Reason['kind'], IconName> = {
  followed: 'account-heart',
  connection: 'account-group',
  related: 'link-variant',
  shelf: 'disc',
  genre: 'tag',
  newGenre: 'compass',
  kept: 'fast-forward',
  restored: 'rewind',
};

export interface WhySubject {
  album: Album;
  reasons: Reason[];
}

interface WhySheetProps {
  /** Null closes the sheet. */
  subject: WhySubject | null;
  onClose(): void;
}

const WhySheet = ({subject, onClose}: WhySheetProps) => {
  const {t} = useTranslation();
  // The previous `subject` stays rendered during the close animation.
  const displayedSubject = useLastPresent(subject);
  if (!displayedSubject) {
    return null;
  }

  const {title, artistName, coverUrl} = displayedSubject.album;
  return (
    <Sheet
      visible={subject !== null}
      onClose={onClose}
      title={t('why.title')}
      subtitle={t('why.subject', {title, artistName})}
      coverUrl={coverUrl}>
      {displayedSubject.reasons.map((reason, index) => {
        const reasonText = wordReason(t, reason);
        return (
          <View
            key={index}
            accessible
            style={[styles.reason, index > 0 && styles.divider]}>
            <Icon name={ICONS[reason.kind]} size={26} color="ink" />
            <View style={styles.text}>
              <Label variant="title" color="ink">
                {reasonText.title}
              </Label>
              <Label variant="detail" color="fadedInk">
                {reasonText.detail}
              </Label>
            </View>
          </View>
        );
      })}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.paperRule},
  text: {flex: 1},
});

export default WhySheet;
