import {screen} from '@testing-library/react-native';
import {cardOf, trackOf} from '../../dev/memory/fixtures';
import {openTab, tap, triggerEvent} from '../support/gestures';
import {
  getButton,
  getPreviewUrl,
  getTopCard,
  getTopTitle,
  renderDeck,
} from './support';

const getProgressRing = () =>
  screen.getByRole('progressbar', {name: 'Preview progress'});

const emitProgress = (phone, positionSec) =>
  triggerEvent(() =>
    phone.speaker.emit({type: 'progress', positionSec, durationSec: 45}),
  );

test('the ring shows the playback position', async () => {
  const {phone} = await renderDeck();
  await tap('Play preview');
  await emitProgress(phone, 12);
  expect(getProgressRing()).toHaveAccessibilityValue({now: 40});
});

test('acceptance check 8: preview limit', async () => {
  const {phone} = await renderDeck();
  await tap('Play preview');
  expect(phone.speaker.sounding).toBe(getPreviewUrl(1));

  await emitProgress(phone, 29.8);
  expect(phone.speaker.sounding).toBeNull();
  expect(getProgressRing()).toHaveAccessibilityValue({now: 100});
});

test('case 12: a card names and plays its only track with a preview', async () => {
  const previewTrack = trackOf('101', 3);
  const {phone} = await renderDeck({cards: [cardOf(1, {previewTrack})]});
  await tap('Play preview');
  expect(getTopCard().getByText('Preview: Track 3')).toBeOnTheScreen();
  expect(phone.speaker.sounding).toBe(previewTrack.previewUrl);
});

test('case 12: a card with no preview disables the play button', async () => {
  await renderDeck({cards: [cardOf(1, {previewTrack: null})]});
  expect(getTopCard().getByText('No preview available')).toBeOnTheScreen();
  expect(getButton('Play preview')).toBeDisabled();
});

test('play fails with a message when offline', async () => {
  const {phone, goOffline} = await renderDeck();
  await triggerEvent(goOffline);
  await tap('Play preview');
  expect(screen.getByText('Offline, preview unavailable')).toBeOnTheScreen();
  expect(phone.speaker.heard).toEqual([]);
});

test('case 15: swiping works after the player fails to initialise', async () => {
  const {phone} = await renderDeck();
  phone.ports.player.setUp = () =>
    Promise.reject(new Error('No audio session'));
  await tap('Play preview');
  expect(screen.getByText(/The player wouldn't start/)).toBeOnTheScreen();
  await tap('Keep');
  expect(getTopTitle()).toBe('Album 2');
});

test('a tab change stops playback', async () => {
  const {phone} = await renderDeck();
  await tap('Play preview');
  await openTab('Shelf');
  expect(phone.speaker.sounding).toBeNull();
});

test('after a tab change, a swipe does not start the next preview', async () => {
  const {phone} = await renderDeck();
  await tap('Play preview');
  await openTab('Shelf');
  await openTab('Deck');
  await tap('Skip');
  expect(phone.speaker.heard).toEqual([getPreviewUrl(1)]);
});
