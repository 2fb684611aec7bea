import { routes } from '@sealpost/contract';
import {
  changePassphrase,
  choosePlan,
  createKeys,
  findOwner,
  proveKey,
  replaceRecoveryKey,
  updateAccount,
} from '../../features/accounts/account';
import { requestAddressCode } from '../../features/accounts/addresses';
import { forgetOldInvitations, isSignUpOpen } from '../../features/accounts/invitations';
import { forgetOldNotices, noticesAfter } from '../../features/accounts/notices';
import { forgetExpiredCodes } from '../../features/accounts/passes';
import { changePassword, passwordHashFor, resetPasswordAfterCode } from '../../features/accounts/passwords';
import { endSession, forgetUnusedSessions } from '../../features/accounts/sessions';
import { requestSignInCode, signInByCode, signInByPassword } from '../../features/accounts/sign-in';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { changeAddress, removeSecondAddress } from './change-address';
import { forgetOldChanges } from './changes';
import { eraseAccount, finishErasing } from './erase';
import { sealedVaultSince } from './sync';
import { userRecord, withUserRecord } from './user-record';

export const accountsFeature: Feature = {
  routes: [
    serve(routes.getSignUp, async (context) => ({ open: await isSignUpOpen(context) })),
    serve(routes.requestSignInCode, (context, { body }) =>
      requestSignInCode(context, body.email, body.mailbox),
    ),
    serve(routes.verifySignInCode, async (context, { body }) =>
      withUserRecord(context.db, await signInByCode(context, body)),
    ),
    serve(routes.login, async (context, { body }) =>
      withUserRecord(context.db, await signInByPassword(context, body.email, body.password)),
    ),
    serve(routes.logout, ({ db }, { session }) => endSession(db, session)),
    serve(routes.proveKey, (context, { session, body }) => proveKey(context, session, body.keyProof)),

    serve(routes.resetPassword, (context, { session, body }) =>
      resetPasswordAfterCode(context, session, body.password),
    ),
    serve(routes.changePassword, (context, { session, body }) =>
      changePassword(context, session, body.password),
    ),
    serve(routes.getPasswordHash, async (context, { session }) => ({
      hash: await passwordHashFor(context, session),
    })),

    serve(routes.requestAddressCode, (context, { session, body }) =>
      requestAddressCode(context, session.ownerId, body),
    ),
    serve(routes.changeAddress, async (context, { session, body }) =>
      userRecord(context.db, await changeAddress(context, session, body)),
    ),
    serve(routes.removeSecondAddress, async (context, { session }) =>
      userRecord(context.db, await removeSecondAddress(context, session)),
    ),

    serve(routes.createKeys, async (context, { session, body }) =>
      userRecord(context.db, await createKeys(context, session, body)),
    ),
    serve(routes.changePassphrase, async (context, { session, body }) =>
      userRecord(context.db, await changePassphrase(context, session, body)),
    ),
    serve(routes.replaceRecoveryKey, async (context, { session, body }) =>
      userRecord(context.db, await replaceRecoveryKey(context, session, body)),
    ),

    serve(routes.getAccount, async ({ db }, { session }) =>
      userRecord(db, await findOwner(db, session.ownerId)),
    ),
    serve(routes.updateAccount, async (context, { session, body }) =>
      userRecord(context.db, await updateAccount(context, session.ownerId, body)),
    ),
    serve(routes.setPlan, async (context, { session, body }) =>
      userRecord(context.db, await choosePlan(context, session.ownerId, body.plan)),
    ),
    serve(routes.deleteAccount, (context, { session }) => eraseAccount(context, session.ownerId, 'owner')),
    serve(routes.sync, (context, { session, query }) => sealedVaultSince(context, session.ownerId, query)),
    serve(routes.listNotices, async ({ db }, { session, query }) => ({
      notices: await noticesAfter(db, session.ownerId, query.after),
    })),
  ],
  jobs: [finishErasing],
  chores: [
    forgetOldChanges,
    forgetUnusedSessions,
    forgetExpiredCodes,
    forgetOldNotices,
    forgetOldInvitations,
  ],
};
