export default {
  title: 'Why this tape?',
  button: 'Why {{albumTitle}}?',
  subject: '{{title}} · {{artistName}}',
  reasons: {
    followed: {title: 'By {{artist}}', detail: 'An artist you follow'},
    member: {
      title: 'Member of a band you follow',
      detail: 'Plays in {{artist}}',
    },
    formerMember: {
      title: 'Former member of a band you follow',
      detail: 'Played in {{artist}}',
    },
    band: {
      title: 'Band of an artist you follow',
      detail: '{{artist}} plays in this band',
    },
    formerBand: {
      title: 'Former band of an artist you follow',
      detail: '{{artist}} played in this band',
    },
    alias: {
      title: '{{artist}} under another name',
      detail: 'A solo project of an artist you follow',
    },
    memberSolo: {
      title: 'Solo project linked to {{artist}}',
      detail: '{{through}} has been part of both',
    },
    sharedMember: {
      title: 'Shares a member with {{artist}}',
      detail: '{{through}} plays in both',
    },
    formerSharedMember: {
      title: 'Shares history with {{artist}}',
      detail: '{{through}} has played in both',
    },
    offshoot: {
      title: 'Same family as {{artist}}',
      detail: 'One is a side project of the other',
    },
    collaborator: {
      title: 'Has worked with {{artist}}',
      detail: 'A collaborator of an artist you follow',
    },
    related: {
      title: 'Similar to {{artist}}',
      detail: 'Deezer relates them to an artist you follow',
    },
    relatedThrough: {
      title: 'Two steps from {{artist}}',
      detail: 'Deezer relates both to {{through}}',
    },
    shelfArtist: {
      title: 'More from {{artist}}',
      detail: 'Another of their albums is on your shelf',
    },
    shelfRelated: {
      title: 'Because you kept {{artist}}',
      detail: 'Deezer relates them to an artist on your shelf',
    },
    pickedGenre: {
      title: 'Shares genre: {{genre}}',
      detail: 'One of the genres you picked',
    },
    artistGenre: {title: 'Shares genre: {{genre}}', detail: 'Like {{artist}}'},
    twoArtistsGenre: {
      title: 'Shares genre: {{genre}}',
      detail: 'Like {{artist}} and {{otherArtist}}',
    },
    newGenre: {
      title: 'New to you: {{genre}}',
      detail: 'Not among your genres yet',
    },
    kept: {title: 'You kept it', detail: 'This album is on your shelf'},
    restored: {
      title: 'You brought it back',
      detail: 'Undo returned it to your deck',
    },
  },
};
