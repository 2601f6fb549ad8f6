import {setImmediate} from 'node:timers/promises';
import {Failure} from '../../../src/services/Failure';

const EDIT_CALLS = ['sendSwipes', 'sendShelfEdits', 'sendRemovals'];

/** Lets the app finish all that does not need the network. */
export const letAppRun = () => setImmediate();

/** Carries the app's real HTTP calls one step at a time, so a seed decides their order and their fate. */
export function createScriptedNetwork(realBackend) {
  const inFlight = [];
  const editRequests = [];
  /** Each edit as it reached the server, repeats included. */
  const arrivals = [];

  async function reachServer({token, name, args}) {
    const reply = realBackend.signedInWith(token)[name](...args);
    const [{status}] = await Promise.allSettled([reply]);
    if (status === 'fulfilled' && EDIT_CALLS.includes(name)) {
      arrivals.push(...args[0].map(edit => ({token, edit})));
    }
    return {reply};
  }

  function send(request, onUnauthorized) {
    if (EDIT_CALLS.includes(request.name)) {
      editRequests.push(request);
    }
    return new Promise(answer => inFlight.push({...request, answer})).catch(
      failure => {
        if (failure.reason === 'unauthorized') {
          onUnauthorized();
        }
        throw failure;
      },
    );
  }

  async function advance(index) {
    const call = inFlight[index % inFlight.length];
    if (call?.reply) {
      inFlight.splice(inFlight.indexOf(call), 1);
      call.answer(call.reply);
    } else if (call) {
      Object.assign(call, await reachServer(call));
    }
    await letAppRun();
  }

  return {
    arrivals,
    signedInWith: (token, onUnauthorized) =>
      new Proxy(
        {},
        {
          get:
            (_, name) =>
            (...args) =>
              send({token, name, args}, onUnauthorized),
        },
      ),

    /** Takes a request to the server, or its reply back to the phone. */
    advance,

    /** Loses the request, or the reply if the server has had the request. */
    lose(index) {
      const [call] = inFlight.splice(index % inFlight.length, 1);
      call?.answer(Promise.reject(new Failure('timeout')));
    },

    /** An earlier request, lost or not, arrives now. */
    async replay(index) {
      if (editRequests.length > 0) {
        await reachServer(editRequests[index % editRequests.length]);
      }
    },

    async deliverAll() {
      await letAppRun();
      while (inFlight.length > 0) {
        await advance(0);
      }
    },
  };
}
