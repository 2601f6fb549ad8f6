import {readWorkerSettings} from '../settings';
import {startWorker} from '../startWorker';
import {runProcess, untilStopped} from './runProcess';

void runProcess(readWorkerSettings, async context => {
  const stopped = untilStopped();
  const worker = await startWorker(context);
  context.log.info('working');
  await stopped;
  context.log.info('stopping');
  await worker.stop();
});
