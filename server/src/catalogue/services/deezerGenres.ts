/**
 * MusicBrainz's names for Deezer's genres, keyed by id because Deezer translates
 * its own. Regions, such as "Asian Music", name no genre and are left out.
 */
export const DEEZER_GENRES: Record<number, string> = {
  84: 'country',
  85: 'alternative rock',
  95: "children's music",
  98: 'classical',
  106: 'electronic',
  113: 'dance',
  116: 'hip hop',
  129: 'jazz',
  132: 'pop',
  144: 'reggae',
  152: 'rock',
  153: 'blues',
  165: 'r&b',
  169: 'soul',
  197: 'latin',
  464: 'metal',
  466: 'folk',
};
