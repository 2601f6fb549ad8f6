import type {Artist, ConnectedArtist, Connections} from '@tapedrop/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import {useFollows} from '../../stores/hooks';
import {colors, radius, space} from '../../theme';

const TIES = [
  'members',
  'bands',
  'solo',
  'side_project',
  'collaborator',
  'formerMembers',
  'formerBands',
] as const;

function tieOf({relation, followedIsMember, ended}: ConnectedArtist) {
  if (relation !== 'member') {
    return relation;
  }
  if (followedIsMember) {
    return ended ? 'formerBands' : 'bands';
  }
  return ended ? 'formerMembers' : 'members';
}

const groupByTie = (connected: ConnectedArtist[]) =>
  TIES.map(tie => ({
    tie,
    names: connected.filter(one => tieOf(one) === tie).map(one => one.name),
  })).filter(({names}) => names.length > 0);

interface FollowedArtistProps {
  artist: Artist;
  /** Null until the server has answered. */
  known: Connections | null;
}

const FollowedArtist = ({artist, known}: FollowedArtistProps) => {
  const {t} = useTranslation();
  const {saving, unfollow} = useFollows(follows => follows);
  const connected = known?.connections[artist.id];

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Label variant="title">{artist.name}</Label>
        {groupByTie(connected ?? []).map(({tie, names}) => (
          <Label key={tie} variant="detail" color="muted">
            {t(`settings.ties.${tie}`)}{' '}
            <Label variant="detail">{names.join(', ')}</Label>
          </Label>
        ))}
        {connected?.length === 0 && (
          <Label variant="detail" color="muted">
            {t(known?.building ? 'settings.findingTies' : 'settings.noTies')}
          </Label>
        )}
      </View>
      <IconButton
        icon="minus-circle-outline"
        color="pink"
        label={t('taste.artists.remove', {name: artist.name})}
        disabled={saving.includes(artist.id)}
        onPress={() => unfollow(artist)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  words: {flex: 1, gap: space.xs, padding: space.md, paddingRight: 0},
});

export default FollowedArtist;
