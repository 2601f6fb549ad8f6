import {Presets, SingleBar} from 'cli-progress';
import {ONBOARDING_GENRES} from '../catalogue/genres';
import {warmGenres} from '../catalogue/warm';
import {readDatabaseSettings} from '../settings';
import {runProcess} from './runProcess';

void runProcess(readDatabaseSettings, async ({db, now}) => {
  const bar = new SingleBar(
    {
      format: '{bar} {value} of {total} steps, {duration_formatted}',
      noTTYOutput: true,
      notTTYSchedule: 10_000,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(ONBOARDING_GENRES.length, 0);
  await warmGenres(db, now(), (done, total) => {
    bar.setTotal(total);
    bar.update(done);
  }).finally(() => bar.stop());
  console.log(
    `All ${ONBOARDING_GENRES.length} genres are in. The worker goes on with deeper searches.`,
  );
});
