import {readStatus} from '../catalogue/status';
import {readDatabaseSettings} from '../settings';
import {runProcess} from './runProcess';

function printSection(heading: string, rows: object) {
  const isEmpty = Object.keys(rows).length === 0;
  console.log(`\n${heading}:${isEmpty ? ' none' : ''}`);
  if (!isEmpty) {
    console.table(rows);
  }
}

void runProcess(readDatabaseSettings, async ({db}) => {
  const status = await readStatus(db);
  console.log(`Worker: ${status.workerAlive ? 'running' : 'NOT RUNNING'}`);
  console.log(`Services down: ${status.servicesDown.join(', ') || 'none'}`);
  printSection('Catalogue', status.counts);
  printSection('Backlog', status.backlog);
  printSection('Recent failures', status.failures);
});
