import {createHash, randomBytes} from 'node:crypto';
import type {RequestHandler, Response} from 'express';
import type {Queryable} from '../database/pool';
import {Refusal} from '../http/Refusal';

export interface Listener {
  id: string;
  timezone: string;
}

const hashOf = (token: string) => createHash('sha256').update(token).digest();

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

export const requireSession =
  (db: Queryable): RequestHandler =>
  async (request, response, next) => {
    const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
    const {rows} = await db.query<Listener>(
      `select users.id, users.timezone
       from sessions join users on users.id = sessions.user_id
       where token_hash = $1`,
      [hashOf(token)],
    );
    if (!rows[0]) {
      throw new Refusal('unauthorized', 'Sign in first');
    }
    response.locals.listener = rows[0];
    next();
  };

export const listenerOf = (response: Response): Listener =>
  response.locals.listener;
