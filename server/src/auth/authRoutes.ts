import {codeRequestSchema, verifyRequestSchema} from '@tapedrop/contract';
import {Router} from 'express';
import type {ApiContext} from '../context';
import {signInBudgets} from './budgets';
import {createCodeMailer} from './codeMailer';
import {drawCode, storeCode} from './codes';
import {networkOf} from './networkOf';
import {closeSession} from './sessions';
import {signIn} from './signIn';

export function authRoutes(context: ApiContext): Router {
  const budgets = signInBudgets(context.db, context.settings);
  const mailCode = createCodeMailer(context);

  return Router()
    .post('/auth/code', async (request, response) => {
      const {email} = codeRequestSchema.parse(request.body);
      await budgets.codesFromNetwork.spend(networkOf(request));
      await budgets.codesToAddress.spend(email);
      const code = drawCode();
      // A mail that never left costs the listener neither their budget nor their last code.
      await mailCode(email, code).catch(async (refusal: unknown) => {
        await budgets.codesToAddress.refund(email);
        throw refusal;
      });
      await storeCode(context, email, code);
      response.status(204).end();
    })
    .post('/auth/verify', async (request, response) => {
      const {email, code} = verifyRequestSchema.parse(request.body);
      await budgets.triesFromNetwork.spend(networkOf(request));
      response.json(await signIn(context, email, code));
    })
    .post('/auth/sign-out', async (request, response) => {
      await closeSession(context.db, request);
      response.status(204).end();
    });
}
