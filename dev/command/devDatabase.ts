import {DatabaseError} from 'pg';
import {
  createDatabase,
  databaseUrlOf,
  dropDatabase,
  listDatabases,
  postgresUrl,
} from '../databases';
import {md5} from '../dice';
import {generateSample} from '../sample';
import {SetupError} from '../SetupError';
import type {StackOptions} from '../stack';

const INSUFFICIENT_PRIVILEGE = '42501';
const ADDRESS_FORM = 'postgres://USER:PASSWORD@HOST:PORT';

const fingerprint = (data: unknown) => md5(JSON.stringify(data)).slice(0, 8);

/** Named after its catalogue's content, so that one source's ids never meet another's. */
export function databaseNameOf(catalogue: StackOptions['catalogue']): string {
  if (catalogue === 'live') {
    return 'tapedrop_dev_live';
  }
  return catalogue
    ? `tapedrop_dev_file_${fingerprint(catalogue)}`
    : `tapedrop_dev_sample_${fingerprint(generateSample('2000-01-01'))}`;
}

function explain(error: unknown): string {
  const {host, username} = new URL(postgresUrl());
  const role = username || process.env.PGUSER;
  if (!(error instanceof DatabaseError) && !/password/i.test(String(error))) {
    return `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL to ${ADDRESS_FORM}`;
  }
  const {code, message} = error as DatabaseError;
  return code === INSUFFICIENT_PRIVILEGE
    ? `PostgreSQL says: ${message}. Run "alter role ${role} createdb" as a superuser, or name another role in DATABASE_URL.`
    : `PostgreSQL says: ${message}. Set DATABASE_URL to ${ADDRESS_FORM}`;
}

/** Gives the address of the named database, creating it if need be. */
export async function openDevDatabase(
  name: string,
  reset: boolean,
): Promise<string> {
  if (!/^postgres(ql)?:$/.test(URL.parse(postgresUrl())?.protocol ?? '')) {
    throw new SetupError(`Set DATABASE_URL in the form ${ADDRESS_FORM}`);
  }
  try {
    if (reset) {
      await dropDatabase(name);
    }
    const exists = (await listDatabases(name)).includes(name);
    return exists ? databaseUrlOf(name) : await createDatabase(name);
  } catch (error) {
    throw new SetupError(explain(error));
  }
}
