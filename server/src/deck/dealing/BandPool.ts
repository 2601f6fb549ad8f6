import type {IndexedAlbum} from '../index/CatalogueIndex';
import type {AlbumTest} from './eligibility';
import type {EvidenceFunction} from './evidence';
import type {Ranking} from './Ranking';
import type {Band} from './reach';

/** The albums that one band of a ranking can supply. */
export class BandPool {
  private readonly candidates: {album: IndexedAlbum; evidence: number}[];

  constructor(
    private readonly ranking: Ranking,
    private readonly band: Band,
    private readonly computeEvidence: EvidenceFunction,
  ) {
    this.candidates = ranking
      .getAlbums(band.from, band.to)
      .map(album => ({album, evidence: Infinity}));
  }

  /** The allowed album with the most evidence in the band, or else the nearest after it, or else the nearest before it. */
  findBestAlbum(isAllowed: AlbumTest): IndexedAlbum | undefined {
    const {ranking, band} = this;
    return (
      this.findBestCandidate(isAllowed) ??
      ranking.findAlbumFrom(band.to, isAllowed) ??
      ranking.getAlbums(0, band.from).findLast(isAllowed)
    );
  }

  private findBestCandidate(isAllowed: AlbumTest): IndexedAlbum | undefined {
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
    return bestAlbum;
  }
}
