export default {
  close: 'Close',
  retry: 'Try again',
  loading: 'Loading',
  preRelease: 'Pre-release',
};
