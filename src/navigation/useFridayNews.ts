import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDrop, useFriday, useKnownProfile, useNotices} from '../stores/hooks';

/** Opens the latest drop when its notification is tapped. Gives the count for the badge that replaces a denied one. */
export function useFridayNews(): number {
  const navigation = useNavigation();
  const {refresh} = useDrop(null);
  const {notifyFriday} = useKnownProfile();
  const {permission, tapped, clearTap} = useNotices(notices => notices);
  const showWeek = useFriday(friday => friday.showWeek);
  const unseenCount = useFriday(({history}) => history[0]?.unseenCount ?? 0);

  useEffect(() => {
    if (tapped) {
      clearTap();
      showWeek(null);
      void refresh();
      navigation.dispatch(StackActions.popTo('Home', {screen: 'Friday'}));
    }
  }, [clearTap, navigation, refresh, showWeek, tapped]);

  return permission === 'denied' && notifyFriday ? unseenCount : 0;
}
