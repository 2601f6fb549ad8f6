import {useTranslation} from 'react-i18next';
import type {Color} from '../theme';
import IconButton from './IconButton';

interface WhyButtonProps {
  albumTitle: string;
  onPress(): void;
  fill?: Color;
}

const WhyButton = ({albumTitle, onPress, fill = 'key'}: WhyButtonProps) => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="help"
      iconSize={18}
      label={t('why.button', {albumTitle})}
      fill={fill}
      onPress={onPress}
    />
  );
};

export default WhyButton;
