import {judgeEdits} from '../../src/edits/judgeEdits';
import {readLedgers, writeChanges} from '../../src/edits/ledgerStore';
import {keep, phoneOf, remove, skip, undo} from '../support/edits';
import {addAlbum, addArtist} from '../support/rows';
import {startTestServer} from '../support/testServer';

let server, album, otherAlbum, phone;

beforeAll(async () => {
  server = await startTestServer();
  const artist = await addArtist(server.db);
  album = await addAlbum(server.db, artist);
  otherAlbum = await addAlbum(server.db, artist);
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = phoneOf(await server.addListener());
});

async function readLedger(edits) {
  const [ledger] = await readLedgers(server.db, new Map([[phone.id, edits]]));
  return ledger;
}

async function readListenerRows() {
  const {rows} = await server.db.query(
    `select users::text as row from users where id = $1
     union all select edits::text from edits where user_id = $1
     union all select deck_cards::text from deck_cards where user_id = $1
     union all select shelf_items::text from shelf_items where user_id = $1
     order by row`,
    [phone.id],
  );
  return rows;
}

test.each([
  ['an applied edit', () => phone.swipe(skip(album))],
  ['a refused edit', () => phone.swipe(keep({id: 404}))],
  ['a profile change', () => phone.http.put('/me').send({distance: 50})],
])(
  'nothing is written from a ledger that was read before %s',
  async (_description, writeConcurrently) => {
    const swipe = keep(album);
    await phone.swipe(swipe);
    const edits = [remove(swipe), keep(otherAlbum)];
    const {changes} = judgeEdits(await readLedger(edits), edits, new Date());
    await writeConcurrently();
    const expectedRows = await readListenerRows();

    expect(await writeChanges(server.db, [changes])).toEqual(new Set());
    expect(await readListenerRows()).toEqual(expectedRows);
  },
);

test("the size of a ledger does not depend on the length of an album's history", async () => {
  const swipes = Array.from({length: 200}, () => keep(album));
  await phone.swipe(...swipes);
  const {records} = await readLedger([undo(swipes[100])]);

  expect(records).toHaveLength(3);
});
