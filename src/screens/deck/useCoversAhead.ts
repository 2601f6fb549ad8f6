import {Image} from 'expo-image';
import {useDeferredValue, useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useDeck} from '../../stores/hooks';

const COVERS_AHEAD = 3;

/** Loads the covers under the top card, once the swipe that uncovered them has been drawn. */
export function useCoversAhead(): void {
  const upcoming = useDeck(
    useShallow(({cards}) =>
      cards
        .slice(1, 1 + COVERS_AHEAD)
        .flatMap(({album}) => album.coverUrl ?? []),
    ),
  );
  const urls = useDeferredValue(upcoming);

  useEffect(() => {
    if (urls.length > 0) {
      void Image.prefetch(urls);
    }
  }, [urls]);
}
