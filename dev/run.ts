import {setTimeout as sleep} from 'node:timers/promises';
import {waitForStopSignal} from '../server/src/bin/runProcess';
import {createLog} from '../server/src/log';
import {checkPorts} from './command/checkPorts';
import {databaseNameOf, openDevDatabase} from './command/devDatabase';
import {readOptions, USAGE, type Options} from './command/options';
import {startPreview} from './command/preview';
import {HOME_GENRE, SUGGESTED_ARTISTS} from './sample/artists';
import {readCatalogue} from './sample/readCatalogue';
import {SetupError} from './SetupError';
import {startStack, type Stack} from './stack';

const TEST_LOGIN = 'listener@tapedrop.test';

function welcome(stack: Stack, options: Options, appUrl?: string): string {
  const database = new URL(stack.context.settings.DATABASE_URL);
  database.password &&= '***';
  const isSample = !options.file && !options.live;
  const lines = [
    appUrl && `App       ${appUrl}`,
    `API       ${stack.apiUrl}`,
    `Console   ${stack.consoleUrl}  (inbox, failures, "Run Friday now")`,
    `Database  ${database}`,
    `Sign in   as ${TEST_LOGIN}, or any address. The code appears here.`,
    isSample && `Try       ${HOME_GENRE}, with ${SUGGESTED_ARTISTS.join(', ')}`,
  ];
  return `\nTapedrop is running. Ctrl-C ends it.\n\n  ${lines.filter(Boolean).join('\n  ')}\n`;
}

async function startServer(options: Options): Promise<Stack> {
  const {port, file, contact} = options;
  const catalogue = file
    ? await readCatalogue(file)
    : options.live
      ? 'live'
      : undefined;
  await checkPorts([port, port + 1, ...(options.web ? [port + 2] : [])]);
  const name = databaseNameOf(catalogue);
  return startStack({
    databaseUrl: await openDevDatabase(name, options.reset),
    catalogue,
    port,
    realLimits: options.realLimits,
    settings: contact ? {OPERATOR_CONTACT: contact} : {},
    log: createLog('warn'),
    onMail: ({to, subject}) => console.log(`Mail to ${to}: ${subject}`),
  });
}

/** A signal sent to npm alone may end its shell and never reach this process. */
async function untilOrphaned() {
  const parent = process.ppid;
  while (process.ppid === parent) {
    await sleep(200);
  }
}

async function main() {
  const orphaned = untilOrphaned();
  const options = readOptions(process.argv.slice(2), process.env);
  if (options.help) {
    return console.log(USAGE);
  }
  const stack = await startServer(options);
  const preview = options.web
    ? startPreview(options.port + 2, stack.apiUrl)
    : undefined;
  const ended = Promise.race([
    waitForStopSignal(),
    orphaned,
    ...(preview ? [preview.running] : []),
  ]).then(() => 'ended');

  try {
    if (preview) {
      console.log('Building the app for the browser. The first time is slow.');
    }
    if ((await Promise.race([preview?.built, ended])) !== 'ended') {
      console.log(welcome(stack, options, preview?.url));
      await ended;
    }
  } finally {
    await Promise.all([preview?.stop(), stack.stop()]);
  }
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
