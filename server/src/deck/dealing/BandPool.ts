import type {IndexedAlbum} from '../index/CatalogueIndex';
import type {AlbumTest} from './eligibility';
import type {EvidenceFunction} from './evidence';
import type {Band} from './reach';

/** The albums that one band of a ranking can supply. */
export class BandPool {
  private readonly candidates: {album: IndexedAlbum; evidence: number}[];
  /** The ranks after the band, then those before it, nearest first. */
  private readonly fallbacks: IndexedAlbum[];

  constructor(
    ranked: IndexedAlbum[],
    {from, to}: Band,
    private readonly computeEvidence: EvidenceFunction,
  ) {
    this.candidates = ranked
      .slice(from, to)
      .map(album => ({album, evidence: Infinity}));
    this.fallbacks = ranked.slice(to).concat(ranked.slice(0, from).reverse());
  }

  /** The allowed album with the most evidence in the band, or else the first allowed fallback. */
  findBestAlbum(isAllowed: AlbumTest): IndexedAlbum | undefined {
    let bestAlbum: IndexedAlbum | undefined;
    let bestEvidence = -Infinity;
    for (const candidate of this.candidates) {
      // Evidence never rises, so the last computed value is an upper bound.
      if (candidate.evidence > bestEvidence && isAllowed(candidate.album)) {
        candidate.evidence = this.computeEvidence(candidate.album);
        if (candidate.evidence > bestEvidence) {
          bestAlbum = candidate.album;
          bestEvidence = candidate.evidence;
        }
      }
    }
    return bestAlbum ?? this.fallbacks.find(isAllowed);
  }
}
