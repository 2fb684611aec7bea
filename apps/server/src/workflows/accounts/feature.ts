import { routes } from '@sealpost/contract';
import { forgetExpiredCodes } from '../../features/accounts/passes';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { forgetOldNotices, noticesAfter } from '../../features/accounts/notices';
import {
  changePassphrase,
  choosePlan,
  createKeys,
  findOwner,
  proveKey,
  updateAccount,
  userRecord,
} from '../../features/accounts/account';
import { eraseAccount } from './erase';
import { endSession, forgetUnusedSessions } from '../../features/accounts/sessions';
import { requestSignInCode, signInByCode, signInByPassword } from '../../features/accounts/sign-in';
import { snapshotSince } from './snapshot';

export const accountsFeature: Feature = {
  routes: [
    serve(routes.requestSignInCode, (context, { body }) => requestSignInCode(context, body.email)),
    serve(routes.verifySignInCode, (context, { body }) => signInByCode(context, body)),
    serve(routes.login, (context, { body }) => signInByPassword(context, body.email, body.password)),
    serve(routes.logout, ({ db }, { session }) => endSession(db, session)),
    serve(routes.proveKey, (context, { session, body }) => proveKey(context, session, body.keyProof)),
    serve(routes.getAccount, async ({ db }, { session }) =>
      userRecord(db, await findOwner(db, session.ownerId)),
    ),
    serve(routes.createKeys, (context, { session, body }) => createKeys(context, session, body)),
    serve(routes.changePassphrase, (context, { session, body }) => changePassphrase(context, session, body)),
    serve(routes.updateAccount, (context, { session, body }) =>
      updateAccount(context, session.ownerId, body),
    ),
    serve(routes.setPlan, (context, { session, body }) => choosePlan(context, session.ownerId, body.plan)),
    serve(routes.deleteAccount, (context, { session }) => eraseAccount(context, session.ownerId)),
    serve(routes.sync, (context, { session, query }) => snapshotSince(context, session.ownerId, query.known)),
    serve(routes.listNotices, async ({ db }, { session, query }) => ({
      notices: await noticesAfter(db, session.ownerId, query.after),
    })),
  ],
  chores: [forgetUnusedSessions, forgetExpiredCodes, forgetOldNotices],
};
