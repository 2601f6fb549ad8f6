import type {IndexedAlbum} from '../index/CatalogueIndex';
import {evidenceFor} from './evidence';
import type {Hand} from './Hand';
import type {Ranker} from './ranking';
import {bandsAt, FARTHEST_RANK} from './reach';
import {sidesOf, type Side} from './sides';
import type {Taste} from './taste';

/** Each band, best evidence first, then the ranks that it widens to when it runs thin. */
function pilesFrom(taste: Taste, ranking: IndexedAlbum[]): IndexedAlbum[][] {
  const evidenceOf = evidenceFor(taste);
  return bandsAt(taste.listener.distance, ranking.length).map(({from, to}) =>
    ranking
      .slice(from, to)
      .map(album => ({album, evidence: evidenceOf(album)}))
      .sort((a, b) => b.evidence - a.evidence)
      .map(({album}) => album)
      .concat(ranking.slice(to), ranking.slice(0, from).reverse()),
  );
}

/** Step 3: fills the hand from the bands in turn, leaving no side of the taste out. */
export function draw(taste: Taste, rank: Ranker, hand: Hand): void {
  const sides = sidesOf(taste);
  const owedTo = (side: Side) =>
    Math.max(0, side.cards - hand.countOf(side.genre));
  const owed = () => sides.reduce((sum, side) => sum + owedTo(side), 0);

  function takeWhile(piles: IndexedAlbum[][], wanted: () => boolean) {
    for (let tries = hand.room; tries > 0 && wanted(); tries--) {
      hand.takeFirst(piles[hand.albums.length % piles.length]!);
    }
  }

  const piles = pilesFrom(taste, rank(FARTHEST_RANK));
  takeWhile(piles, () => hand.room > owed());
  for (const side of sides) {
    if (owedTo(side) > 0) {
      const ranking = rank(FARTHEST_RANK * side.share, side.genre);
      takeWhile(pilesFrom(taste, ranking), () => owedTo(side) > 0);
    }
  }
  takeWhile(piles, () => true);
}
