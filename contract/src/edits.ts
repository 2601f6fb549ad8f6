import {z} from 'zod';
import {catalogueIdSchema, uuidSchema} from './ids';
import {shelfSourceSchema} from './shelf';

export const MAX_EDITS_PER_REQUEST = 200;

const edit = z.object({id: uuidSchema});
const batchOf = <T extends z.ZodType>(schema: T) =>
  z.array(schema).max(MAX_EDITS_PER_REQUEST);

const swipeSchema = z.discriminatedUnion('action', [
  edit.extend({action: z.enum(['keep', 'skip']), albumId: catalogueIdSchema}),
  edit.extend({action: z.literal('undo'), swipeId: uuidSchema}),
]);
export type SwipeEdit = z.infer<typeof swipeSchema>;

const shelfEditSchema = z.discriminatedUnion('action', [
  edit.extend({
    action: z.literal('add'),
    albumId: catalogueIdSchema,
    source: shelfSourceSchema,
  }),
  edit.extend({
    action: z.literal('listened'),
    itemId: uuidSchema,
    listened: z.boolean(),
  }),
]);
export type ShelfEdit = z.infer<typeof shelfEditSchema>;

const removalSchema = edit.extend({
  action: z.literal('remove').default('remove'),
  itemId: uuidSchema,
});
export type RemovalEdit = z.infer<typeof removalSchema>;

export type Edit = SwipeEdit | ShelfEdit | RemovalEdit;

/** `POST /deck/swipes` */
export const swipesRequestSchema = z.object({swipes: batchOf(swipeSchema)});
/** `POST /shelf` */
export const shelfEditsRequestSchema = z.object({
  edits: batchOf(shelfEditSchema),
});
/** `DELETE /shelf` */
export const removalsRequestSchema = z.object({edits: batchOf(removalSchema)});

export const editRefusalSchema = z.enum([
  'invalid_edit',
  'unknown_album',
  'unknown_swipe',
  'unknown_item',
  'shelf_full',
]);
export type EditRefusal = z.infer<typeof editRefusalSchema>;

/** Every edit of the request that `refused` does not name has been applied. */
export const verdictSchema = z.object({
  revision: z.int(),
  refused: z.array(z.object({id: z.string(), reason: editRefusalSchema})),
});
export type Verdict = z.infer<typeof verdictSchema>;
