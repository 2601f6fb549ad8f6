export default {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  loading: 'Loading',
  loadFailed: "That didn't load",
  preRelease: 'Pre-release',
  tabs: {Friday: 'Friday', Deck: 'Deck', Shelf: 'Shelf', Settings: 'Settings'},
};
