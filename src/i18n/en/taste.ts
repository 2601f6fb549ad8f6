import {MAX_GENRES, MIN_GENRES} from '@tapedrop/contract';

/** The pickers that onboarding and Settings share. */
export default {
  service: {
    title: 'Service',
    question: 'Pick your player',
    intro:
      'Tapedrop plays previews and opens whole albums there. Your taste and shelf stay if you switch.',
  },
  genres: {
    title: 'Genres',
    question: "What's your sound?",
    intro: 'Your Deck starts from these genres.',
    tooFew: `Pick at least ${MIN_GENRES}`,
    picked: `{{count}} picked, up to ${MAX_GENRES}`,
    full: `That's all ${MAX_GENRES}. Drop one to pick another.`,
  },
  artists: {
    title: 'Artists',
    search: 'Add an artist',
    placeholder: 'Search by name',
    clear: 'Clear search',
    noMatches: 'No artist called “{{text}}”',
    noMatchesHint: 'Check the spelling, or try part of the name.',
    remove: 'Remove {{name}}',
    fans_one: '{{count}} fan',
    fans_other: '{{count, number}} fans',
  },
};
