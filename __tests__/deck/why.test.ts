import {screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {ARTISTS, cardOf} from '../../dev/memory/fixtures';
import i18n from '../../src/i18n';
import {wordReason} from '../../src/i18n/wordReason';
import {tap} from '../support/gestures';
import {getTopCard, renderDeck} from './support';

const [artist, otherArtist] = ARTISTS;
const through = 'Ada Marlow';

const createConnectionReason = (relation, overrides) => ({
  kind: 'connection',
  artist,
  relation,
  followedIsMember: false,
  ended: false,
  through: null,
  ...overrides,
});

test('acceptance check 9: Why sheet', async () => {
  const reasons = [
    {kind: 'genre', genre: 'shoegaze', artists: [artist, otherArtist]},
    createConnectionReason('member'),
    {kind: 'newGenre', genre: 'slowcore'},
  ];
  await renderDeck({cards: [cardOf(1, {reasons})]});
  expect(getTopCard().getByText('Shares genre: shoegaze')).toBeOnTheScreen();

  await tap('Why Album 1?');
  const lines = within(screen.UNSAFE_getByType(Modal)).getAllByText(/\w/);
  expect(lines.map(line => line.props.children)).toEqual([
    'Why this tape?',
    'Album 1 · Artist 1',
    'Shares genre: shoegaze',
    'Like Glass Harbour and Velvet Static',
    'Member of a band you follow',
    'Plays in Glass Harbour',
    'New to you: slowcore',
    'Not among your genres yet',
  ]);
});

test('Close dismisses the Why sheet', async () => {
  await renderDeck();
  await tap('Why Album 1?');
  await tap('Close');
  expect(screen.queryByText('Why this tape?')).toBeNull();
});

test.each([
  ['By Glass Harbour', {kind: 'followed', artist}],
  ['Plays in Glass Harbour', createConnectionReason('member')],
  ['Played in Glass Harbour', createConnectionReason('member', {ended: true})],
  [
    'Glass Harbour plays in this band',
    createConnectionReason('member', {followedIsMember: true}),
  ],
  [
    'Glass Harbour played in this band',
    createConnectionReason('member', {followedIsMember: true, ended: true}),
  ],
  ['Glass Harbour under another name', createConnectionReason('solo')],
  [
    'Solo project linked to Glass Harbour',
    createConnectionReason('solo', {through}),
  ],
  [
    'Shares a member with Glass Harbour',
    createConnectionReason('side_project', {through}),
  ],
  [
    'Shares history with Glass Harbour',
    createConnectionReason('side_project', {through, ended: true}),
  ],
  ['Same family as Glass Harbour', createConnectionReason('side_project')],
  ['Has worked with Glass Harbour', createConnectionReason('collaborator')],
  ['Similar to Glass Harbour', {kind: 'related', artist, through: null}],
  [
    'Two steps from Glass Harbour',
    {kind: 'related', artist, through: otherArtist},
  ],
  ['More from Glass Harbour', {kind: 'shelf', artist, sameArtist: true}],
  [
    'Because you kept Glass Harbour',
    {kind: 'shelf', artist, sameArtist: false},
  ],
  ['Shares genre: r&b', {kind: 'genre', genre: 'r&b', artists: []}],
  ['Shares genre: jazz', {kind: 'genre', genre: 'jazz', artists: [artist]}],
  ['You kept it', {kind: 'kept'}],
  ['You brought it back', {kind: 'restored'}],
  [
    'By A$AP $& {{genre}} $t(why.title)',
    {kind: 'followed', artist: {name: 'A$AP $& {{genre}} $t(why.title)'}},
  ],
])('a reason is summarised as "%s"', (expected, reason) => {
  const {summary, detail} = wordReason(i18n.t, reason);
  expect(summary).toBe(expected);
  // No placeholder is left uninterpolated.
  expect(detail).toMatch(/^[A-Z][\w ]+\w$/);
});
