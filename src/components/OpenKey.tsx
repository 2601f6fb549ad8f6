import type {Album} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {Platform, type StyleProp, type ViewStyle} from 'react-native';
import {useHandOff, useKnownProfile} from '../stores/hooks';
import Key from './Key';

interface OpenKeyProps {
  album: Album;
  style?: StyleProp<ViewStyle>;
}

/** Hands the album to the listener's streaming service. */
const OpenKey = ({album, style}: OpenKeyProps) => {
  const {t} = useTranslation();
  const {service} = useKnownProfile();
  const open = useHandOff(handOff => handOff.open);
  return (
    service && (
      <Key
        label={t('common.openIn', {service: t(`common.services.${service}`)})}
        onPress={() => open(service, album, Platform.OS)}
        style={style}
      />
    )
  );
};

export default OpenKey;
