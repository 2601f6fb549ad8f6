import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import Label from '../../components/Label';
import Page from '../../components/Page';
import ArtistPicker from '../../components/pickers/ArtistPicker';
import SyncMark from '../../components/SyncMark';
import {useConnections, useFollows, useKnownProfile} from '../../stores/hooks';
import {space} from '../../theme';
import FollowedArtist from './FollowedArtist';

const ArtistsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {artists} = useKnownProfile();
  const follow = useFollows(follows => follows.follow);
  const connections = useConnections();

  return (
    <Page
      title={t('taste.artists.title')}
      onBack={navigation.goBack}
      accessory={
        <SyncMark source={connections} building={connections.value?.building} />
      }>
      <ArtistPicker picked={artists} onPick={follow}>
        <FlatList
          data={artists}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <Label role="heading" variant="display" color="displayLight">
              {t('settings.following', {count: artists.length})}
            </Label>
          }
          renderItem={({item}) => (
            <FollowedArtist artist={item} known={connections.value} />
          )}
          contentContainerStyle={styles.list}
        />
      </ArtistPicker>
    </Page>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg},
});

export default ArtistsScreen;
