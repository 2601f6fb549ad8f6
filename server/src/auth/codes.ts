import {randomInt} from 'node:crypto';
import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@tapedrop/contract';
import {addMinutes} from 'date-fns/addMinutes';
import type {PoolClient} from 'pg';
import type {ApiContext} from '../context';
import type {Settings} from '../settings';
import {keyedHash} from './keyedHash';

const MAX_TRIES = 5;

export const drawCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** An address has one code at a time: the newest. */
export async function storeCode(
  {db, settings, now}: ApiContext,
  email: string,
  code: string,
): Promise<void> {
  await db.query(
    `insert into sign_in_codes (address_hash, code_hash, expires_at) values ($1, $2, $3)
     on conflict (address_hash) do update set code_hash = $2, expires_at = $3, tries = 0`,
    [
      keyedHash(settings, email),
      keyedHash(settings, email, code),
      addMinutes(now(), CODE_LIFETIME_MINUTES),
    ],
  );
}

/** Counts a try and uses the code up if it is right. The row's lock makes parallel tries take turns. */
export async function redeemCode(
  tx: PoolClient,
  {settings, now}: ApiContext,
  email: string,
  code: string,
): Promise<boolean> {
  const {rows} = await tx.query<{matches: boolean}>(
    `update sign_in_codes set tries = tries + 1
     where address_hash = $1 and expires_at > $3 and tries < $4
     returning code_hash = $2 as matches`,
    [
      keyedHash(settings, email),
      keyedHash(settings, email, code),
      now(),
      MAX_TRIES,
    ],
  );
  if (!rows[0]?.matches) {
    return false;
  }
  await forgetCode(tx, settings, email);
  return true;
}

export async function forgetCode(
  tx: PoolClient,
  settings: Settings,
  email: string,
): Promise<void> {
  await tx.query('delete from sign_in_codes where address_hash = $1', [
    keyedHash(settings, email),
  ]);
}
