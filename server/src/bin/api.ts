import {createApi} from '../createApi';
import {serve} from '../http/serve';
import {readSettings} from '../settings';
import {runProcess, waitForStopSignal} from './runProcess';

void runProcess(readSettings, async context => {
  const stopSignal = waitForStopSignal();
  const api = await createApi(context);
  const server = await serve(api.app, context.settings);
  context.log.info({port: server.port}, 'listening');
  await stopSignal;
  context.log.info('stopping');
  await server.drain();
  await api.stop();
});
