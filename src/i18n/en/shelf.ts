export default {
  filters: {all: 'All', unheard: 'Not yet listened', listened: 'Listened'},
  empty: 'Your shelf is empty. Keep albums from the Deck or the Friday drop.',
  none: {
    unheard: {
      title: "You've listened to them all",
      hint: 'Albums that you keep wait here until you mark them as listened.',
    },
    listened: {
      title: 'Nothing is marked as listened yet',
      hint: 'Mark an album from the menu beside its title.',
    },
  },
  showAll: 'Show all',
  album: '{{title}} by {{artistName}}',
  menu: 'Options for {{title}}',
  menuTitle: 'On your shelf',
  markListened: 'Mark as listened',
  markUnheard: 'Mark as not yet listened',
  remove: 'Remove from shelf',
};
