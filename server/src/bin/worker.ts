import {readWorkerSettings} from '../settings';
import {startWorker} from '../startWorker';
import {runProcess, waitForStopSignal} from './runProcess';

void runProcess(readWorkerSettings, async context => {
  const stopSignal = waitForStopSignal();
  const worker = await startWorker(context);
  context.log.info('working');
  await stopSignal;
  context.log.info('stopping');
  await worker.stop();
});
