import { routes } from '@sealpost/contract';
import type { Session } from '../../platform/http/session';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { askToCheckAddresses } from './address-checks';
import { forgetDeletedDrafts } from '../../features/packages/drafts';
import type { PackageTarget } from '../../features/packages/rows';
import { applyChange } from './change';
import { sendDuePackages } from './due';
import { previewPackage } from './preview';
import { remindOwners } from './reminders';
import { resealPackage } from './reseal';
import { followZoneRules } from '../../features/packages/zone-rules';

const target = (call: {
  session: Session;
  params: { id: string };
  body?: { revision: number };
}): PackageTarget => ({
  ownerId: call.session.ownerId,
  id: call.params.id,
  revision: call.body?.revision,
});

export const packagesFeature: Feature = {
  routes: [
    serve(routes.savePackage, (context, call) =>
      applyChange(context, target(call), { kind: 'edit', schedule: call.body.fields }, call.body),
    ),
    serve(routes.activatePackage, (context, call) =>
      applyChange(context, target(call), { kind: 'activate' }, call.body),
    ),
    serve(routes.pausePackage, (context, call) => applyChange(context, target(call), { kind: 'pause' })),
    serve(routes.resumePackage, (context, call) =>
      applyChange(context, target(call), { kind: 'resume' }, call.body),
    ),
    serve(routes.approvePackage, (context, call) =>
      applyChange(context, target(call), { kind: 'approve' }, call.body),
    ),
    // Taking a tap back makes nothing due, so whatever goes now was going anyway.
    serve(routes.withdrawApproval, (context, call) =>
      applyChange(context, target(call), { kind: 'withdrawApproval' }, { sendAtOnce: true }),
    ),
    serve(routes.sendPackageToday, (context, call) =>
      applyChange(context, target(call), { kind: 'sendToday' }, { sendAtOnce: true }),
    ),
    serve(routes.deletePackage, (context, call) => applyChange(context, target(call), { kind: 'delete' })),
    serve(routes.resealPackage, (context, { session, params, body }) =>
      resealPackage(context, session.ownerId, { ...body, packageId: params.id }),
    ),
    serve(routes.previewPackage, (context, call) => previewPackage(context, target(call), call.body.sealing)),
  ],
  duties: [sendDuePackages, remindOwners, askToCheckAddresses],
  chores: [followZoneRules, forgetDeletedDrafts],
};
