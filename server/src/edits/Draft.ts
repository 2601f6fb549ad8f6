import type {
  CardChange,
  EditRecord,
  Item,
  KnownAlbum,
  Ledger,
  LedgerChanges,
} from './ledger';

/** A ledger being edited. Rows are replaced, never altered, so a new object is a change. */
export class Draft {
  revision: number;
  readonly records: Map<string, EditRecord>;
  readonly itemsByAlbum: Map<number, Item>;
  private readonly cardsByAlbum = new Map<number, CardChange>();

  constructor(private readonly ledger: Ledger) {
    this.revision = ledger.revision;
    this.records = new Map(ledger.records.map(record => [record.id, record]));
    this.itemsByAlbum = new Map(ledger.items.map(item => [item.albumId, item]));
  }

  get shelfSize(): number {
    const {shelfSize, items} = this.ledger;
    return shelfSize - items.length + this.itemsByAlbum.size;
  }

  findAlbum(requestedId: string): KnownAlbum | undefined {
    return this.ledger.albums.find(album => album.requestedId === requestedId);
  }

  /** A phone that shelved an album a second time knows the item by its own edit's id. */
  itemKnownAs(itemId: string): Item | undefined {
    const realId = this.records.get(itemId)?.itemId ?? itemId;
    return [...this.itemsByAlbum.values()].find(item => item.id === realId);
  }

  /** The album's loaded keeps, skips and adds that have not been undone, newest first. */
  listActiveEdits(albumId: number): EditRecord[] {
    return [...this.records.values()]
      .filter(record => record.albumId === albumId && !record.undone)
      .sort((a, b) => b.revision - a.revision);
  }

  setCard(card: CardChange): void {
    this.cardsByAlbum.delete(card.albumId);
    this.cardsByAlbum.set(card.albumId, card);
  }

  getChanges(): LedgerChanges {
    const {ledger} = this;
    const stored = new Set([...ledger.records, ...ledger.items]);
    const wasShelved = new Set(ledger.items.map(item => item.albumId));
    return {
      userId: ledger.userId,
      version: ledger.version,
      revision: this.revision,
      shelfSize: this.shelfSize,
      records: [...this.records.values()].filter(row => !stored.has(row)),
      cards: [...this.cardsByAlbum.values()],
      items: [...this.itemsByAlbum.values()].filter(row => !stored.has(row)),
      unshelvedAlbumIds: [...wasShelved].filter(
        albumId => !this.itemsByAlbum.has(albumId),
      ),
      shelvedArtistIds: ledger.albums
        .filter(({id}) => this.itemsByAlbum.has(id) && !wasShelved.has(id))
        .map(album => album.artistId),
    };
  }
}
