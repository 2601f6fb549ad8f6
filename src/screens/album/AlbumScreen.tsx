import {useFocusEffect, useNavigation} from '@react-navigation/native';
import type {ShelfSource} from '@tapedrop/contract';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Key from '../../components/Key';
import OpenKey from '../../components/OpenKey';
import Page from '../../components/Page';
import PageScroll from '../../components/PageScroll';
import PendingPanel from '../../components/PendingPanel';
import SyncMark from '../../components/SyncMark';
import WhyButton from '../../components/WhyButton';
import WhySheet, {type WhySubject} from '../../components/WhySheet';
import {useAlbum, usePreview, useShelf} from '../../stores/hooks';
import {space} from '../../theme';
import Inlay from './Inlay';
import TrackRow from './TrackRow';

/** All but the tracks comes from the list that was tapped, so it shows at once. */
export interface AlbumParams extends WhySubject {
  source: ShelfSource;
}

interface AlbumScreenProps {
  route: {params: AlbumParams};
}

const AlbumScreen = ({route: {params}}: AlbumScreenProps) => {
  const {album, source} = params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const detail = useAlbum(album.id);
  const {items, add, remove} = useShelf(shelf => shelf);
  const stopPreview = usePreview(preview => preview.stop);
  const [why, setWhy] = useState<WhySubject | null>(null);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  const item = items?.find(shelved => shelved.album.id === album.id);
  const known = detail.value?.reasons.length ? detail.value : params;
  const reasons = known.reasons.filter(({kind}) => item || kind !== 'kept');

  return (
    <Page
      title={t('album.title')}
      onBack={navigation.goBack}
      accessory={
        <>
          <SyncMark source={detail} />
          {reasons.length > 0 && (
            <WhyButton
              albumTitle={album.title}
              onPress={() => setWhy({album, reasons})}
            />
          )}
        </>
      }
      footer={
        <View style={styles.keys}>
          <Key
            stacked
            tone={item ? 'warning' : 'plain'}
            icon={item ? 'eject' : 'fast-forward'}
            label={t(item ? 'album.remove' : 'album.keep')}
            onPress={() => (item ? remove(item) : add(album, source))}
            style={styles.keep}
          />
          <OpenKey album={album} style={styles.open} />
        </View>
      }>
      <PageScroll>
        <Inlay album={album} />
        <View>
          {detail.value?.tracks.map(track => (
            <TrackRow key={track.position} albumId={album.id} track={track} />
          )) ?? <PendingPanel source={detail} />}
        </View>
      </PageScroll>
      <WhySheet subject={why} onClose={() => setWhy(null)} />
    </Page>
  );
};

const styles = StyleSheet.create({
  keys: {flexDirection: 'row', gap: space.sm},
  keep: {minWidth: '24%'},
  open: {flex: 1},
});

export default AlbumScreen;
