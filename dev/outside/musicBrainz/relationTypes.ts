/** MusicBrainz's artist-to-artist relations, with their `type-id`s. */
export const RELATION_TYPES = {
  'member of band': '5be4c609-9afa-4ea0-910b-12ffb71e3821',
  'is person': 'dd9886f2-1dfe-4270-97db-283f6839a666',
  collaboration: '75c09861-6857-4ec0-9729-84eefde7fc86',
  subgroup: '7802f96b-d995-4ce9-8f70-6366faad758e',
  founder: '6ed4bfc4-0a0d-44c0-b025-b7fc4d900b67',
  'artist rename': '9752bfdf-13ca-441a-a8bc-18928c600c73',
  'supporting musician': '88562a60-2550-48f0-8e8e-f54d95c7369a',
  'instrumental supporting musician': 'ed6a7891-ce70-4e08-9839-1f2f62270497',
  'vocal supporting musician': '610d39a4-3fa0-4848-a8c9-f46d7b5cc02e',
  tribute: 'a6f62641-2f58-470e-b02b-88d7b984dc9f',
  teacher: '249fc24f-d573-4290-9d74-0547712d1f1e',
  'voice actor': 'e259a3f5-ce8e-45c1-9ef7-90ff7d0c7589',
  'conductor position': 'cac01ac7-4159-42fd-9f2b-c5a7a5624079',
  'artistic director': 'ab666dde-bd85-4ac2-a209-165eaf4146a0',
  'composer-in-residence': '094b1ddf-3df3-4fb9-8b01-cfd28e45da80',
  married: 'b2bf7a5d-2da6-4742-baf4-e38d8a7ad029',
  'involved with': 'fd3927ba-fd51-4fa9-bcc2-e83637896fe8',
  sibling: 'b42b7966-b904-449e-b8f9-8c7297b863d0',
  parent: '9421ca84-934f-49fe-9e66-dea242430406',
  'named after artist': '1af24726-5b1f-4b07-826e-5351723f504b',
};

export type RelationType = keyof typeof RELATION_TYPES;
