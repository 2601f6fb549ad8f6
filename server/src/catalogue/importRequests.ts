import type {Queryable} from '../database/pool';
import {pendingSteps} from './queue/pendingSteps';
import {queueSteps, requestSteps} from './queue/requestSteps';
import {step, UPKEEP, type Step} from './queue/stepKinds';

// Listeners take turns in rounds: everyone's first few follows and genres
// come before anyone's next few, so a long list delays no one but its owner.
const FOLLOWS_PER_ROUND = 5;
const GENRES_PER_ROUND = 3;
const PRIORITIES_PER_ROUND = 50;

const startOfRound = (index: number, perRound: number) =>
  Math.floor(index / perRound) * PRIORITIES_PER_ROUND;

export const stepsOfFollow = (artistId: number, priority: number): Step[] => [
  step('albums', artistId, priority),
  step('neighbours', artistId, priority),
  step('identify', artistId, priority + 1),
  step('connections', artistId, priority + 2),
];

/** Starts the imports that newly followed artists and newly picked genres need. */
export async function requestTasteImports(
  db: Queryable,
  userId: string,
  added: {artistIds: number[]; genres: string[]},
  now: Date,
): Promise<void> {
  const steps = [
    ...added.artistIds.flatMap((id, index) =>
      stepsOfFollow(id, startOfRound(index, FOLLOWS_PER_ROUND)),
    ),
    ...added.genres.map((genre, index) =>
      step('genre', genre, startOfRound(index, GENRES_PER_ROUND)),
    ),
  ];
  // The first drop needs this week's albums.
  if (await requestSteps(db, steps, {now, hours: {albums: 12}})) {
    await db.query(
      'insert into awaited_imports (user_id, steps) values ($1, $2)',
      [userId, JSON.stringify(steps)],
    );
  }
}

/** Starts importing the related artists of albums that were just kept. */
export const requestRelatedImports = (
  db: Queryable,
  artistIds: number[],
  now: Date,
): Promise<void> =>
  queueSteps(
    db,
    artistIds.map(id => step('related', id, UPKEEP)),
    {now},
  );

/** True while imports for this listener's artists and genres are running. Once false, it costs one index lookup. */
export async function isBuilding(
  db: Queryable,
  userId: string,
): Promise<boolean> {
  const {rows} = await db.query<{id: number; steps: Step[]}>({
    name: 'awaitedImports',
    text: 'select id, steps from awaited_imports where user_id = $1',
    values: [userId],
  });
  if (rows.length === 0) {
    return false;
  }
  const steps = rows.flatMap(row => row.steps);
  let isAnyHeldUp = false;
  for await (const {priority, heldUp} of pendingSteps(db, steps)) {
    if (priority < UPKEEP && !heldUp) {
      return true;
    }
    isAnyHeldUp ||= priority < UPKEEP;
  }
  // When a service is back the listener is building again, and so gets a new deal at the end.
  if (!isAnyHeldUp) {
    await db.query('delete from awaited_imports where id = any($1)', [
      rows.map(row => row.id),
    ]);
  }
  return false;
}
