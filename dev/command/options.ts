import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {SetupError} from '../SetupError';

export const USAGE =
  'Usage: npm run dev -- [--catalogue FILE | --live] [--real-limits] [--no-web] [--reset]';

function parseFlags(args: string[]) {
  const flag = {type: 'boolean', default: false} as const;
  try {
    return parseArgs({
      args,
      options: {
        catalogue: {type: 'string'},
        live: flag,
        'real-limits': flag,
        'no-web': flag,
        reset: flag,
        help: flag,
      },
    }).values;
  } catch (error) {
    const [cause] = (error as Error).message.split(/\.\s/);
    throw new SetupError(`${cause}. ${USAGE}`);
  }
}

// The two ports above it are used as well.
const portSchema = z.coerce.number().int().min(1).max(65_533);

export function readOptions(args: string[], env: Partial<NodeJS.ProcessEnv>) {
  const {catalogue, live, reset, help, ...flags} = parseFlags(args);
  const port = portSchema.safeParse(env.PORT || 3000).data;
  const contact = env.OPERATOR_CONTACT;
  if (!port) {
    throw new SetupError('Set PORT to a whole number from 1 to 65533.');
  }
  if (live && catalogue !== undefined) {
    throw new SetupError(`Choose --catalogue or --live, not both. ${USAGE}`);
  }
  if (live && !contact) {
    throw new SetupError(
      'MusicBrainz asks every caller for a contact. For --live, set OPERATOR_CONTACT to your e-mail address.',
    );
  }
  return {
    help,
    port,
    live,
    reset,
    contact,
    // npm runs scripts from the root; INIT_CWD is where the command was typed.
    file:
      catalogue === undefined ? null : resolve(env.INIT_CWD ?? '', catalogue),
    realLimits: flags['real-limits'],
    web: !flags['no-web'],
  };
}

export type Options = ReturnType<typeof readOptions>;
