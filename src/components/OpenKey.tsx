import type {Album} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {Platform, type StyleProp, type ViewStyle} from 'react-native';
import {useHandOff, useKnownProfile} from '../stores/hooks';
import Key from './Key';

interface OpenKeyProps {
  album: Album;
  /** Called before the link opens. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Opens `album` in the listener's streaming service. */
const OpenKey = ({album, onPress, style}: OpenKeyProps) => {
  const {t} = useTranslation();
  const {service} = useKnownProfile();
  const openInService = useHandOff(handOff => handOff.open);
  return (
    service && (
      <Key
        label={t('common.openIn', {service: t(`common.services.${service}`)})}
        onPress={() => {
          onPress?.();
          void openInService(service, album, Platform.OS);
        }}
        style={style}
      />
    )
  );
};

export default OpenKey;
