import {createHmac} from 'node:crypto';
import type {Settings} from '../settings';

/** Without the secret, a copy of the database cannot be searched for a code or an address. */
export const keyedHash = (settings: Settings, ...parts: string[]): string =>
  createHmac('sha256', settings.CODE_SECRET)
    .update(parts.join('\n'))
    .digest('base64url');
