import {Router, type RequestHandler} from 'express';
import {API_FAULTS} from '../apiFaults';
import type {OutsideServices} from '../outside';
import {FAULTS} from '../outside/faults';
import type {Inbox} from '../outside/inbox';
import {SetupError} from '../SetupError';

const MAILS_SHOWN = 5;

interface Controls {
  inbox: Inbox;
  outside: OutsideServices;
  apiFaults: Set<string>;
  now(): Date;
  runFriday(): Promise<void>;
}

interface FaultGroup {
  title: string;
  known: Record<string, string>;
  active: Set<string>;
}

export function consoleRoutes(controls: Controls): Router {
  const {inbox, outside} = controls;
  const groups: FaultGroup[] = [
    {title: 'API', known: API_FAULTS, active: controls.apiFaults},
    {title: 'Deezer and MusicBrainz', known: FAULTS, active: outside.faults},
  ];

  const sendState: RequestHandler = (_request, response) => {
    response.json({
      now: controls.now(),
      mails: inbox.mails.slice(-MAILS_SHOWN).reverse(),
      counts: outside.counts,
      faultGroups: groups.map(({title, known, active}) => ({
        title,
        faults: Object.entries(known).map(([name, effect]) => ({
          name,
          effect,
          on: active.has(name),
        })),
      })),
    });
  };

  const sendMail: RequestHandler = (request, response) => {
    // An address has no spaces: one here was a + that the query did not escape.
    const to = String(request.query.to).trim().replaceAll(' ', '+');
    const mail = inbox.newestMailTo(to);
    response
      .status(mail ? 200 : 404)
      .type('text')
      .send(mail?.text ?? 'No mail has been sent to that address\n');
  };

  const switchFault: RequestHandler = (request, response) => {
    const name = String(request.params.name);
    const group = groups.find(({known}) => Object.hasOwn(known, name));
    group?.active[request.method === 'PUT' ? 'add' : 'delete'](name);
    response.sendStatus(group ? 204 : 404);
  };

  const runFriday: RequestHandler = async (_request, response) => {
    try {
      await controls.runFriday();
      response.sendStatus(204);
    } catch (error) {
      if (!(error instanceof SetupError)) {
        throw error;
      }
      response.status(409).type('text').send(error.message);
    }
  };

  return Router()
    .get('/', (_, response) =>
      response.sendFile('page.html', {root: __dirname}),
    )
    .get('/state', sendState)
    .get('/mail', sendMail)
    .put('/faults/:name', switchFault)
    .delete('/faults/:name', switchFault)
    .post('/friday', runFriday);
}
