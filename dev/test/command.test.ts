import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkPorts} from '../command/checkPorts';
import {databaseNameOf, openDevDatabase} from '../command/devDatabase';
import {readOptions} from '../command/options';
import {listen} from '../listen';
import {readCatalogue} from '../sample/readCatalogue';

const folder = mkdtempSync(join(tmpdir(), 'tapedrop-'));
afterAll(() => rmSync(folder, {recursive: true}));
afterEach(() => jest.restoreAllMocks());

function read(text) {
  const file = join(folder, 'artists.jsonl');
  writeFileSync(file, text);
  return readCatalogue(file);
}

test('a catalogue file may have a byte order mark, CRLF, blank lines and nulls', async () => {
  const text =
    '\uFEFF{"id":1,"name":" Vega ","fans":null,"genres":["Jazz"]}\r\n\r\n';
  expect(await read(text)).toEqual([{id: 1, name: 'Vega', genres: ['jazz']}]);
});

test.each([
  ['{"id":2,', /line 2: .*JSON/],
  ['{"id":2}', 'line 2: name'],
  ['{"id":1,"name":"B"}', 'line 2: id 1 is already taken'],
  [
    '{"id":2,"name":"B","albums":[{"title":"T","releaseDate":"01/02/2026"}]}',
    'line 2: albums.0.releaseDate: is not a YYYY-MM-DD date',
  ],
])('the bad line %s is named, with its cause', async (line, message) => {
  await expect(read(`{"id":1,"name":"A"}\n${line}`)).rejects.toThrow(message);
});

test('each catalogue source has a database of its own', () => {
  const sources = [
    undefined,
    'live',
    [{id: 1, name: 'A'}],
    [{id: 1, name: 'B'}],
  ];
  expect(new Set([...sources, ...sources].map(databaseNameOf)).size).toBe(4);
});

test.each([
  [['--noweb'], {}, "Unknown option '--noweb'. Usage:"],
  [['--live', '--catalogue', 'a'], {}, 'not both'],
  [['--live'], {}, 'set OPERATOR_CONTACT'],
  [[], {PORT: 'web'}, 'Set PORT'],
])('%j with %j is refused with the remedy', (args, env, remedy) => {
  expect(() => readOptions(args, env)).toThrow(remedy);
});

test('a taken port and a stopped PostgreSQL are told with the remedy', async () => {
  const other = await listen(() => {}, 0);
  const {host, port} = new URL(other.url);
  await expect(checkPorts([Number(port)])).rejects.toThrow(
    `Port ${port} is taken. Free it`,
  );
  await other.stop();

  jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: `postgres://${host}`,
  });
  await expect(openDevDatabase('tapedrop_unused', false)).rejects.toThrow(
    `PostgreSQL does not answer at ${host}. Start it`,
  );
});
