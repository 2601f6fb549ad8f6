import {foldName} from './foldName';

/** MusicBrainz's names, with kin side by side. */
export const ONBOARDING_GENRES: readonly string[] = [
  ['indie rock', 'alternative rock', 'shoegaze', 'dream pop', 'slowcore'],
  ['post-rock', 'math rock', 'noise rock', 'art rock', 'psychedelic rock'],
  ['rock', 'classic rock', 'garage rock', 'progressive rock', 'hard rock'],
  ['post-punk', 'new wave', 'gothic rock', 'industrial'],
  ['punk', 'pop punk', 'emo', 'post-hardcore', 'hardcore punk'],
  ['metal', 'heavy metal', 'metalcore', 'alternative metal'],
  ['progressive metal', 'death metal', 'black metal', 'doom metal'],
  ['pop', 'indie pop', 'art pop', 'bedroom pop', 'pop rock', 'synth-pop'],
  ['electropop', 'hyperpop', 'k-pop', 'j-pop'],
  ['hip hop', 'trap', 'pop rap', 'boom bap', 'jazz rap'],
  ['conscious hip hop', 'experimental hip hop'],
  ['r&b', 'alternative r&b', 'neo soul', 'soul', 'funk', 'gospel', 'disco'],
  ['electronic', 'dance', 'house', 'techno', 'trance', 'drum and bass'],
  ['idm', 'trip hop', 'downtempo', 'lo-fi', 'ambient', 'experimental'],
  ['folk', 'indie folk', 'singer-songwriter', 'americana', 'country', 'blues'],
  ['jazz', 'jazz fusion', 'classical', 'modern classical'],
  ['reggae', 'dancehall', 'afrobeats', 'latin', 'reggaeton', 'mpb'],
].flat();

const spellingKey = (genre: string) => foldName(genre).replaceAll(' ', '');

const GENRES_BY_SPELLING = new Map(
  ONBOARDING_GENRES.map(genre => [spellingKey(genre), genre]),
);

/** The onboarding genre that this text names, however it was typed. */
export const findGenre = (typed: string): string | undefined =>
  GENRES_BY_SPELLING.get(spellingKey(typed));
