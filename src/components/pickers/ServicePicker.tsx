import {
  listeningServiceSchema,
  type ListeningService,
} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../theme';
import Icon from '../Icon';
import Label from '../Label';
import Note from '../Note';
import PageScroll from '../PageScroll';
import Tappable from '../Tappable';

interface ServicePickerProps {
  picked: ListeningService | null;
  onPick(service: ListeningService): void;
}

const ServicePicker = ({picked, onPick}: ServicePickerProps) => {
  const {t} = useTranslation();
  return (
    <PageScroll>
      <Note
        title={t('taste.service.question')}
        text={t('taste.service.intro')}
      />
      <View role="radiogroup" style={styles.choices}>
        {listeningServiceSchema.options.map(service => {
          const isPicked = service === picked;
          return (
            <Tappable
              key={service}
              role="radio"
              aria-checked={isPicked}
              aria-label={t(`common.services.${service}`)}
              onPress={() => onPick(service)}
              style={[styles.choice, isPicked && styles.picked]}>
              <Icon name={service} size={30} />
              <Label variant="title" style={styles.name}>
                {t(`common.services.${service}`)}
              </Label>
              <Icon
                name={isPicked ? 'radiobox-marked' : 'radiobox-blank'}
                color={isPicked ? 'yellow' : 'muted'}
              />
            </Tappable>
          );
        })}
      </View>
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  choices: {gap: space.md},
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  picked: {borderColor: colors.yellow},
  name: {flex: 1},
});

export default ServicePicker;
