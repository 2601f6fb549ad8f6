import {MIN_FOLLOWS} from '@tapedrop/contract';

export default {
  counter: '{{step}}/{{steps}}',
  step: 'Step {{step}} of {{steps}}',
  next: 'Next',
  done: 'Done',
  artistsQuestion: 'Who do you love?',
  artistsIntro:
    'Their new albums, solo records and side projects make your Friday drop, and they tune your Deck.',
  tooFewArtists: `Pick at least ${MIN_FOLLOWS}`,
  pickedArtists: '{{count}} picked. More make a better Deck.',
};
