import type {ConnectedArtist, Relation} from '@tapedrop/contract';
import {sortBy, uniqBy} from 'es-toolkit';
import type {ArtistLink, ArtistProfile} from '../types';

// Each connection costs a MusicBrainz request, and an orchestra has hundreds.
const MAX_DIRECT = 30;
const MAX_THROUGH_MEMBERS = 30;

/** Closest first. */
const RELATIONS: Record<ArtistLink['kind'], Relation> = {
  alias: 'solo',
  membership: 'member',
  offshoot: 'side_project',
  collaboration: 'collaborator',
  support: 'collaborator',
};

const closeness = (link: ArtistLink) =>
  Object.keys(RELATIONS).indexOf(link.kind);

/** Links between a person and an act of theirs; forward from the person. */
const isOwnAct = (link: ArtistLink) =>
  link.kind === 'membership' || link.kind === 'alias';

/**
 * The artists connected to `source`, closest first, as far as the profiles at hand show.
 * A null profile is an artist whom MusicBrainz has removed.
 */
export function connectionsOf(
  source: ArtistProfile,
  profiles: Map<string, ArtistProfile | null>,
): ConnectedArtist[] {
  const linksOf = (profile?: ArtistProfile | null) =>
    sortBy(profile?.links ?? [], [closeness, 'ended', 'name'])
      .filter(link => profiles.get(link.mbid) !== null)
      .map(link => ({
        ...link,
        mbid: profiles.get(link.mbid)?.mbid ?? link.mbid,
      }))
      .filter(link => link.mbid !== source.mbid);

  const links = uniqBy(linksOf(source), link => link.mbid).slice(0, MAX_DIRECT);
  const direct = links.map(
    ({mbid, name, kind, forward, ended}): ConnectedArtist => ({
      mbid,
      name,
      relation: RELATIONS[kind],
      followedIsMember: kind === 'membership' && forward,
      ended,
      through: null,
    }),
  );

  const people = links.filter(link => isOwnAct(link) && !link.forward);
  const theirActs = people.flatMap(person =>
    linksOf(profiles.get(person.mbid))
      .filter(link => isOwnAct(link) && link.forward)
      .map(({mbid, name, kind, ended}): ConnectedArtist => ({
        mbid,
        name,
        relation: kind === 'alias' ? 'solo' : 'side_project',
        followedIsMember: false,
        ended: ended || person.ended,
        through: person.name,
      })),
  );
  const throughMembers = uniqBy(
    sortBy(theirActs, ['ended']),
    act => act.mbid,
  ).slice(0, MAX_THROUGH_MEMBERS);

  return uniqBy([...direct, ...throughMembers], each => each.mbid);
}
