import type {Edit} from '@tapedrop/contract';
import {Failure, type FailureReason} from '../../src/services/Failure';
import type {Backend, ListenerBackend} from '../../src/types/backend';
import type {AnalyticsEvent} from '../../src/types/ports';
import {createMemoryCalls} from './memoryCalls';
import {defaultData, type MemoryData} from './memoryData';

export const TEST_CODE = '19941994';

type CallName =
  keyof ListenerBackend | 'requestCode' | 'verifyCode' | 'everything';

/** A server for the app's tests: the contract's shapes, with failures and delays on demand. */
export function createMemoryBackend(initial?: Partial<MemoryData>) {
  const data = {...defaultData(), ...initial};
  const edits: Edit[] = [];
  const requests: {name: CallName; args: unknown[]}[] = [];
  const analyticsEvents: AnalyticsEvent[] = [];
  const failures = new Map<CallName, FailureReason>();
  const holds = new Map<CallName, Promise<void>>();
  const calls = createMemoryCalls(data, edits);
  const session = () => ({token: 'test-token', userId: data.profile.id});

  async function answer<T>(
    name: CallName,
    args: unknown[],
    reply: () => T,
    onUnauthorized?: () => void,
  ) {
    requests.push({name, args});
    const failure = failures.get(name) ?? failures.get('everything');
    if (failure === 'unauthorized') {
      onUnauthorized?.();
    }
    if (failure) {
      throw new Failure(failure);
    }
    const hold = holds.get(name) ?? holds.get('everything');
    const result = await reply();
    await hold;
    return result;
  }

  const backend: Backend = {
    requestCode: email => answer('requestCode', [email], () => {}),
    verifyCode: (email, code) =>
      answer('verifyCode', [email, code], () => {
        if (code !== TEST_CODE) {
          throw new Failure('wrong_code');
        }
        return session();
      }),
    signedInWith: (_token, onUnauthorized) =>
      new Proxy(calls, {
        get:
          (_calls, name: keyof ListenerBackend) =>
          (...args: unknown[]) =>
            answer(
              name,
              args,
              () => Reflect.apply(calls[name], calls, args),
              onUnauthorized,
            ),
      }),
  };

  return {
    backend,
    data,
    session,
    /** Replace one of these to give a reply of your own. */
    calls,
    /** Each edit that was applied, once, in order. */
    edits,
    analyticsEvents,
    requestsTo: (name: CallName) =>
      requests.filter(request => request.name === name).map(({args}) => args),
    fail: (name: CallName, reason: FailureReason) => failures.set(name, reason),
    mend: () => failures.clear(),
    /** Holds back the replies to calls made from now on, until the returned function is called. */
    hold(name: CallName) {
      let release = () => {};
      holds.set(name, new Promise(resolve => (release = resolve)));
      return () => {
        holds.delete(name);
        release();
      };
    },
  };
}
