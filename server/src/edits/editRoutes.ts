import {
  MAX_EDITS_PER_REQUEST,
  removalsRequestSchema,
  shelfEditsRequestSchema,
  swipesRequestSchema,
  type Edit,
  type Verdict,
} from '@tapedrop/contract';
import {Router, type RequestHandler} from 'express';
import {z} from 'zod';
import {listenerOf} from '../auth/sessions';
import type {Context} from '../context';
import {createEditApplier, type ApplyEdits} from './applyEdits';

/** A refusal names the edit as its sender spelt it, or not at all. */
const sentIdSchema = z.object({id: z.string().max(100)}).catch({id: ''});

/** Validates the edits one by one, so that a malformed one is refused alone. */
function createEditHandler<Field extends string>(
  applyEdits: ApplyEdits,
  field: Field,
  requestSchema: {shape: Record<Field, z.ZodArray<z.ZodType<Edit>>>},
): RequestHandler {
  const editSchema = requestSchema.shape[field].element;
  const envelopeSchema = z.object({
    [field]: z.array(z.unknown()).max(MAX_EDITS_PER_REQUEST),
  });

  return async (request, response) => {
    const rawEdits = envelopeSchema.parse(request.body)[field] ?? [];
    const edits = rawEdits.map(entry => editSchema.safeParse(entry).data);
    const {changes, refusals} = await applyEdits(
      listenerOf(response).id,
      edits.filter(edit => edit !== undefined),
    );
    const refused = edits.flatMap((edit, index): Verdict['refused'] => {
      const reason = edit ? refusals.get(edit.id) : 'invalid_edit';
      return reason ? [{...sentIdSchema.parse(rawEdits[index]), reason}] : [];
    });
    response.json({revision: changes.revision, refused} satisfies Verdict);
  };
}

export function createEditRoutes(context: Context): Router {
  const applyEdits = createEditApplier(context);
  return Router()
    .post(
      '/deck/swipes',
      createEditHandler(applyEdits, 'swipes', swipesRequestSchema),
    )
    .post(
      '/shelf',
      createEditHandler(applyEdits, 'edits', shelfEditsRequestSchema),
    )
    .delete(
      '/shelf',
      createEditHandler(applyEdits, 'edits', removalsRequestSchema),
    );
}
