import type {Deck, Reason} from '@tapedrop/contract';
import type {PoolClient} from 'pg';
import {lockListener} from '../auth/lockListener';
import type {Listener} from '../auth/sessions';
import {isBuilding} from '../catalogue/importRequests';
import type {Context} from '../context';
import {inTransaction} from '../database/pool';
import {dealCards} from './dealing/deal';
import {createReasonFinder} from './dealing/reasons';
import {Taste} from './dealing/taste';
import {readAlbums} from './index/catalogueRecords';
import {startIndexSync} from './index/startIndexSync';
import {presentCards} from './presentCards';
import {findStoredReasons, queueOf, readDeck, saveDeck} from './queuedCards';
import {readListener} from './readListener';

export interface Dealer {
  deckOf(listener: Listener): Promise<Deck>;
  /** This listener's reasons for any album, in or out of the deck. */
  explainAlbum(listener: Listener, albumId: number): Promise<Reason[]>;
  stop(): Promise<void>;
}

export async function startDealer(context: Context): Promise<Dealer> {
  const {db} = context;
  const {catalogue, refreshIndex, stop} = await startIndexSync(context);

  async function dealDeck(tx: PoolClient, userId: string): Promise<Deck> {
    // One connection runs these in order, so the lock comes first.
    const [{revision}, building, listener, stored] = await Promise.all([
      lockListener(tx, userId),
      isBuilding(tx, userId),
      readListener(tx, userId, context.now()),
      readDeck(tx, userId),
      // If a database crash loses this deal, the next read repeats it.
      tx.query('set local synchronous_commit = off'),
    ]);
    // After `isBuilding`, so that a deck with `building: false` includes every imported album.
    await refreshIndex(tx);

    const dealt = dealCards(catalogue, listener, queueOf(stored, building));
    const [cards] = await Promise.all([
      presentCards(tx, dealt, listener.today),
      saveDeck(tx, userId, dealt, building),
    ]);
    return {cards, building, distance: listener.distance, revision};
  }

  async function findAlbumReasons(
    tx: PoolClient,
    userId: string,
    albumId: number,
  ): Promise<Reason[]> {
    const [listener, [album]] = await Promise.all([
      // Reasons do not depend on swipes.
      readListener(tx, userId, context.now(), {swipeMemoryDays: 0}),
      readAlbums(tx, [albumId]),
    ]);
    await refreshIndex(tx);
    const reasons = album
      ? createReasonFinder(new Taste(catalogue, listener))(
          catalogue.resolve(album),
        )
      : [];
    return reasons.length === 0 && listener.shelvedIds.includes(albumId)
      ? [{kind: 'kept'}]
      : reasons;
  }

  return {
    deckOf: ({id}) => inTransaction(db, tx => dealDeck(tx, id)),
    explainAlbum: async ({id}, albumId) =>
      (await findStoredReasons(db, id, albumId)) ??
      inTransaction(db, tx => findAlbumReasons(tx, id, albumId)),
    stop,
  };
}
