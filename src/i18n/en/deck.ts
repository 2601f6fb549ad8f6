export default {
  dial: {
    label: 'Distance, from My sound to Discovery',
    reading: 'Distance {{distance}}',
    near: 'My sound',
    far: 'Discovery',
    waiting: 'Applies when you reconnect',
  },
  status: {
    tapes_one: '{{count}} tape',
    tapes_other: '{{count}} tapes',
    offline: 'Offline',
    failed: 'No signal',
    dealing: 'Dealing',
    building: 'Building',
    refreshing: 'Updating the deck',
  },
  card: {
    facts_one: '{{year}} · {{count}} track',
    facts_other: '{{year}} · {{count}} tracks',
    preview: 'Preview: {{title}}',
  },
  keys: {
    keep: 'Keep',
    skip: 'Skip',
    undo: 'Undo',
    play: 'Play preview',
    pause: 'Pause preview',
    progress: 'Preview progress',
  },
  announce: {
    keep: 'Kept.',
    skip: 'Skipped.',
    undo: 'Undone.',
    onTop: '{{done}} Now {{title}} by {{artistName}}.',
  },
  empty: {
    building: {
      tapeLabel: 'recording...',
      title: 'Building your deck',
      hint: 'Finding albums near your artists and genres. The first tapes appear here by themselves.',
    },
    refilling: {
      tapeLabel: 'turning over...',
      title: 'Loading more tapes',
      hint: 'They appear here by themselves.',
    },
    offline: {
      tapeLabel: 'off the air',
      title: "You're offline",
      hint: 'Your swipes are saved on this phone. More tapes arrive when you reconnect.',
    },
    failed: {
      tapeLabel: 'tape jam',
      title: "Couldn't load the deck",
      action: 'Try again',
    },
    exhausted: {
      tapeLabel: 'end of side B',
      title: 'Deck is out of tapes',
      hint: 'Add artists or genres in Settings to get more.',
      action: 'Refresh',
    },
  },
};
