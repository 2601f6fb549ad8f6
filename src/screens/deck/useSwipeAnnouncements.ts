import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDeck, useSwipes} from '../../stores/hooks';

/** Tells a screen reader what each swipe or undo did, since its focus stays on the key. */
export function useSwipeAnnouncements(): void {
  const {t} = useTranslation();
  const history = useSwipes(swipes => swipes.history);
  const top = useDeck(({cards}) => cards[0]?.album);
  const announced = useRef(history);

  useEffect(() => {
    const before = announced.current;
    if (history === before) {
      return;
    }
    announced.current = history;
    const [last] = history;
    const action = last && !before.includes(last) ? last.action : 'undo';
    const done = t(`deck.announce.${action}`);
    AccessibilityInfo.announceForAccessibility(
      top
        ? t('deck.announce.onTop', {
            done,
            title: top.title,
            artistName: top.artistName,
          })
        : done,
    );
  }, [history, t, top]);
}
