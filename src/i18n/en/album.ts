export default {
  title: 'Album',
  facts_one: '{{date}} · {{count}} track',
  facts_other: '{{date}} · {{count}} tracks',
  preReleaseFacts: 'Out {{date}} · {{available}} of {{count}} tracks so far',
  keep: 'Keep',
  remove: 'Remove',
  play: 'Play preview of {{title}}',
  pause: 'Pause preview of {{title}}',
};
