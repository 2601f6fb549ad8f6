import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDrop, useFriday, useKnownProfile, useNotices} from '../stores/hooks';

/** Call it above the stack: on a cold start, the stack is not ready until its screens' effects have run. */
export function useOpenFridayOnTap() {
  const navigation = useNavigation();
  const {tapped, clearTap} = useNotices(notices => notices);
  const showLatest = useFriday(friday => friday.showLatest);

  useEffect(() => {
    if (tapped) {
      clearTap();
      showLatest();
      navigation.dispatch(StackActions.popTo('Home', {screen: 'Friday'}));
    }
  }, [clearTap, navigation, showLatest, tapped]);
}

/** The count for the badge that stands in for a denied notification. */
export function useFridayBadge(): number {
  // Keeps the latest drop, and so the history, fresh while other tabs are in view.
  useDrop(null);
  const {notifyFriday} = useKnownProfile();
  const isDenied = useNotices(({permission}) => permission === 'denied');
  const unseenCount = useFriday(({history}) => history[0]?.unseenCount ?? 0);
  return isDenied && notifyFriday ? unseenCount : 0;
}
