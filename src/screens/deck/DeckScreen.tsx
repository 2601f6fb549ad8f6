import {useFocusEffect} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import WhySheet, {type WhySubject} from '../../components/WhySheet';
import {useLatch} from '../../stores/hooks';
import {space} from '../../theme';
import CardStack from './CardStack';
import DeckDisplay from './DeckDisplay';
import TransportKeys from './TransportKeys';
import {useCardStack} from './useCardStack';
import {useCoversAhead} from './useCoversAhead';
import {useSwipeAnnouncements} from './useSwipeAnnouncements';

const DeckScreen = () => {
  const insets = useSafeAreaInsets();
  const {cards, topCard, swipeCard, undoSwipe} = useCardStack();
  const [whySubject, setWhySubject] = useState<WhySubject | null>(null);
  useFocusEffect(useLatch(latch => latch.enterDeck));
  useCoversAhead();
  useSwipeAnnouncements();

  return (
    <View style={[styles.screen, {paddingTop: insets.top + space.sm}]}>
      <DeckDisplay />
      <CardStack cards={cards} onSwipe={swipeCard} onWhy={setWhySubject} />
      <TransportKeys topCard={topCard} onSwipe={swipeCard} onUndo={undoSwipe} />
      <WhySheet subject={whySubject} onClose={() => setWhySubject(null)} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-evenly',
    gap: space.md,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});

export default DeckScreen;
