/** Shown by the phone itself: in its media controls and its notification settings. */
export default {
  nowPlaying: 'Album preview',
  fridayChannel: 'Friday drop',
};
