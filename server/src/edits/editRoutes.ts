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
import {applyEdits} from './applyEdits';

/** A refusal names the edit as its sender spelt it, or not at all. */
const sentIdSchema = z.object({id: z.string().max(100)}).catch({id: ''});

/** Checks the edits one by one, so that a malformed one is refused alone. */
function answerEdits<Field extends string>(
  context: Context,
  field: Field,
  requestSchema: {shape: Record<Field, z.ZodArray<z.ZodType<Edit>>>},
): RequestHandler {
  const editSchema = requestSchema.shape[field].element;
  const envelopeSchema = z.object({
    [field]: z.array(z.unknown()).max(MAX_EDITS_PER_REQUEST),
  });

  return async (request, response) => {
    const sent = envelopeSchema.parse(request.body)[field] ?? [];
    const edits = sent.map(entry => editSchema.safeParse(entry).data);
    const {revision, refusals} = await applyEdits(
      context,
      listenerOf(response).id,
      edits.filter(edit => edit !== undefined),
    );
    const refused = edits.flatMap((edit, index): Verdict['refused'] => {
      const reason = edit ? refusals.get(edit.id) : 'invalid_edit';
      return reason ? [{...sentIdSchema.parse(sent[index]), reason}] : [];
    });
    response.json({revision, refused} satisfies Verdict);
  };
}

export const editRoutes = (context: Context): Router =>
  Router()
    .post('/deck/swipes', answerEdits(context, 'swipes', swipesRequestSchema))
    .post('/shelf', answerEdits(context, 'edits', shelfEditsRequestSchema))
    .delete('/shelf', answerEdits(context, 'edits', removalsRequestSchema));
