import type {Album, Reason} from '@tapedrop/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {wordReason} from '../i18n/wordReason';
import {colors, space} from '../theme';
import Icon, {type IconName} from './Icon';
import Label from './Label';
import Sheet from './Sheet';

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
  // The last subject stays on the paper while it slides away.
  const [shown, setShown] = useState(subject);
  if (subject && subject !== shown) {
    setShown(subject);
  }
  if (!shown) {
    return null;
  }

  const {title, artistName, coverUrl} = shown.album;
  return (
    <Sheet
      visible={subject !== null}
      onClose={onClose}
      title={t('why.title')}
      subtitle={t('why.subject', {title, artistName})}
      coverUrl={coverUrl}>
      {shown.reasons.map((reason, index) => {
        const words = wordReason(t, reason);
        return (
          <View
            key={index}
            accessible
            style={[styles.reason, index > 0 && styles.ruled]}>
            <Icon name={ICONS[reason.kind]} size={26} color="ink" />
            <View style={styles.words}>
              <Label variant="title" color="ink">
                {words.title}
              </Label>
              <Label variant="detail" color="fadedInk">
                {words.detail}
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
  ruled: {borderTopWidth: 1, borderTopColor: colors.paperRule},
  words: {flex: 1},
});

export default WhySheet;
