import type {ArtistLink} from '../types';

/** The relations that we follow, by type id, since their names change. */
export const LINK_KINDS: Record<string, ArtistLink['kind']> = {
  '5be4c609-9afa-4ea0-910b-12ffb71e3821': 'membership', // member of band
  '6ed4bfc4-0a0d-44c0-b025-b7fc4d900b67': 'membership', // founder
  'dd9886f2-1dfe-4270-97db-283f6839a666': 'alias', // is person
  '7802f96b-d995-4ce9-8f70-6366faad758e': 'offshoot', // subgroup
  '9752bfdf-13ca-441a-a8bc-18928c600c73': 'offshoot', // artist rename
  '75c09861-6857-4ec0-9729-84eefde7fc86': 'collaboration',
  '88562a60-2550-48f0-8e8e-f54d95c7369a': 'support', // supporting musician
  'ed6a7891-ce70-4e08-9839-1f2f62270497': 'support', // instrumental
  '610d39a4-3fa0-4848-a8c9-f46d7b5cc02e': 'support', // vocal
};

/** Entries that stand for no one act. */
export const SPECIAL_ARTISTS = new Set([
  '89ad4ac3-39f7-470e-963a-56509c546377', // Various Artists
  '125ec42a-7229-4250-afc5-e057484327fe', // [unknown]
  'f731ccc4-e22a-43af-a747-64213329e088', // [anonymous]
  'eec63d3c-3b81-4ad4-b1e4-7c147d4d2b61', // [no artist]
  '9be7f096-97ec-4615-8957-8d40b5dcbc41', // [traditional]
  '33cf029c-63b0-41a0-9855-be2a3665fb3b', // [data]
  '314e1c25-dde7-4e4d-b2f4-0a7b9f7c56dc', // [dialogue]
]);
