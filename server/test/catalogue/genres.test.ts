import {uniq} from 'es-toolkit';
import {findGenre} from '../../src/catalogue/genres';
import {startImportFixture} from './importFixture';

test('GET /genres lists distinct genres that findGenre accepts', async () => {
  const fixture = await startImportFixture([]);
  const {http} = await fixture.addListener();
  const {genres} = (await http.get('/genres').expect(200)).body;
  expect(genres).toContain('shoegaze');
  expect(uniq(genres).map(findGenre)).toEqual(genres);
});

test.each([
  [' Hip-Hop ', 'hip hop'],
  ['SYNTHPOP', 'synth-pop'],
  ['R & B', 'r&b'],
  ['drum & bass', 'drum and bass'],
  ['polka', undefined],
])('findGenre("%s") returns %s', (input, expected) => {
  expect(findGenre(input)).toBe(expected);
});
