import {createHash, randomBytes} from 'node:crypto';
import type {Request, RequestHandler, Response} from 'express';
import type {Queryable} from '../database/pool';
import {Refusal} from '../http/Refusal';

export interface Listener {
  id: string;
  timezone: string;
}

const hashOf = (token: string) => createHash('sha256').update(token).digest();

const tokenOf = (request: Request) =>
  request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';

export async function openSession(
  db: Queryable,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query('insert into sessions (token_hash, user_id) values ($1, $2)', [
    hashOf(token),
    userId,
  ]);
  return token;
}

export async function closeSession(
  db: Queryable,
  request: Request,
): Promise<void> {
  await db.query('delete from sessions where token_hash = $1', [
    hashOf(tokenOf(request)),
  ]);
}

export const requireSession =
  (db: Queryable): RequestHandler =>
  async (request, response, next) => {
    const {rows} = await db.query<Listener>({
      name: 'find session',
      text: `select users.id, users.timezone
             from sessions join users on users.id = sessions.user_id
             where token_hash = $1`,
      values: [hashOf(tokenOf(request))],
    });
    response.locals.listener = signedInRow(rows);
    next();
  };

/** The listener's row. Another phone may delete the account between any two statements. */
export function signedInRow<Row>([row]: Row[]): Row {
  if (!row) {
    throw new Refusal('unauthorized', 'Sign in first');
  }
  return row;
}

export const listenerOf = (response: Response): Listener =>
  response.locals.listener;
