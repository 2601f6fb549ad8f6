import {setTimeout as sleep} from 'node:timers/promises';
import axios, {AxiosError, isAxiosError} from 'axios';
import {version} from '../../../package.json';
import type {Context} from '../../context';
import {
  awaitTurn,
  endTurn,
  REQUEST_TIMEOUT_MS,
  type Outcome,
  type Pace,
  type Urgency,
} from './pace';
import {ServiceUnavailable} from './ServiceUnavailable';

const MAX_REPLY_BYTES = 20_000_000;

export interface Reply {
  status: number;
  body: string;
  location: string | null;
}

/** Sends a GET, and again for as long as `read` finds the service unavailable and tries are left. */
export type Transport = <T>(
  path: string,
  query: URLSearchParams,
  read: (reply: Reply) => T,
) => Promise<T>;

export interface Caller {
  urgency: Urgency;
  signal: AbortSignal;
}

interface Endpoint extends Pace {
  baseUrl: string;
  /** Before each further try, in intervals. */
  backOff: number[];
}

export function pacedTransport(
  {db, settings}: Context,
  {urgency, signal}: Caller,
  endpoint: Endpoint,
): Transport {
  async function send(url: string): Promise<Reply> {
    try {
      const response = await axios.get<string>(url, {
        headers: {
          'User-Agent': `Tapedrop/${version} ( ${settings.OPERATOR_CONTACT} )`,
          'Accept-Language': 'en',
        },
        responseType: 'text',
        validateStatus: null,
        // Following a redirect would be a second request in one turn.
        maxRedirects: 0,
        proxy: false,
        maxContentLength: MAX_REPLY_BYTES,
        timeout: REQUEST_TIMEOUT_MS,
        signal,
      });
      const {status, data, headers} = response;
      return {status, body: data, location: headers.location ?? null};
    } catch (error) {
      signal.throwIfAborted();
      const timedOut =
        isAxiosError(error) && error.code === AxiosError.ECONNABORTED;
      throw new ServiceUnavailable(
        `${endpoint.service} did not answer (${error})`,
        timedOut ? 'timedOut' : 'refused',
      );
    }
  }

  return async (path, query, read) => {
    const url = new URL(endpoint.baseUrl.replace(/\/$/, '') + path);
    url.search = query.toString();
    for (let retries = 0; ; retries++) {
      const backOff = endpoint.backOff[retries];
      await awaitTurn(db, endpoint, urgency, signal);
      let outcome: Outcome = 'abandoned';
      try {
        const result = read(await send(url.href));
        outcome = 'answered';
        return result;
      } catch (error) {
        if (!(error instanceof ServiceUnavailable)) {
          throw error;
        }
        outcome = error.failure;
        if (backOff === undefined) {
          throw error;
        }
      } finally {
        await endTurn(db, endpoint, outcome);
      }
      await sleep(backOff * endpoint.intervalMs, undefined, {signal});
    }
  };
}
