import {
  MAX_FOLLOWS,
  MAX_SHELF_ITEMS,
  MIN_FOLLOWS,
  type EditRefusal,
} from '@tapedrop/contract';
import type {FailureReason} from '../../services/Failure';

const failures: Record<FailureReason, string> = {
  unreachable: "Can't reach Tapedrop. Check your connection and try again.",
  timeout: 'Tapedrop is taking too long to answer. Try again.',
  unavailable: 'Tapedrop is briefly unavailable. Try again in a moment.',
  internal: 'Something went wrong on our side. Try again.',
  invalid_request: "Tapedrop couldn't accept that. Check it and try again.",
  too_large: 'That is too much to send at once.',
  unauthorized: 'You were signed out. Sign in again to carry on.',
  not_found: "That isn't available any more.",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  wrong_code: 'That code is wrong or has expired. Check it, or get a new one.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a minute.",
  too_few_artists: `Follow at least ${MIN_FOLLOWS} artists. Add another before you remove this one.`,
  too_many_artists: `You can follow up to ${MAX_FOLLOWS} artists. Remove one to add another.`,
  unknown_artist: "We can't find one of those artists. Search for them again.",
  unknown_genre: 'One of those genres is no longer offered. Pick another.',
};

const refusedEdits: Record<EditRefusal, string> = {
  invalid_edit: "One change couldn't be saved.",
  unknown_album: 'That album is no longer in the catalogue.',
  unknown_swipe: "That swipe can't be undone any more.",
  unknown_item: 'That album is no longer on your shelf.',
  shelf_full: `Your shelf holds ${MAX_SHELF_ITEMS} albums. Remove some to keep more.`,
};

export default {
  ...failures,
  ...refusedEdits,
  edits_waiting: "Can't sync just now. Your changes are saved on this phone.",
  storage_failed:
    "Can't use this phone's storage. Free some space, then reopen Tapedrop.",
  link_failed: 'No app or browser on this phone would open that link.',
  preview_missing: 'No preview available',
  preview_offline: 'Offline, preview unavailable',
  preview_failed: "That preview wouldn't play. Try again.",
  player_failed: "The player wouldn't start. Try again.",
};
