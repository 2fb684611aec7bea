import { routes } from '@sealpost/contract';
import type { Session } from '../../features/accounts/sessions';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { askToCheckAddresses } from './address-checks';
import type { PackageTarget } from './change';
import { releaseDuePackages } from './due';
import { activatePackage, savePackage } from './editing';
import {
  approvePackage,
  deletePackage,
  forgetDeletedDrafts,
  pausePackage,
  resumePackage,
  sendPackageToday,
  withdrawApproval,
} from './moves';
import { previewPackage } from './preview';
import { resealPackage } from './reseal';
import { followZoneRules } from './zone-rules';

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
    serve(routes.savePackage, (context, call) => savePackage(context, target(call), call.body)),
    serve(routes.activatePackage, (context, call) => activatePackage(context, target(call), call.body)),
    serve(routes.resealPackage, (context, { session, params, body }) =>
      resealPackage(context, session.ownerId, { ...body, packageId: params.id }),
    ),
    serve(routes.pausePackage, (context, call) => pausePackage(context, target(call))),
    serve(routes.resumePackage, (context, call) =>
      resumePackage(context, target(call), call.body.sendAtOnce),
    ),
    serve(routes.approvePackage, (context, call) =>
      approvePackage(context, target(call), call.body.sendAtOnce),
    ),
    serve(routes.withdrawApproval, (context, call) => withdrawApproval(context, target(call))),
    serve(routes.sendPackageToday, (context, call) => sendPackageToday(context, target(call))),
    serve(routes.previewPackage, (context, call) => previewPackage(context, target(call), call.body.sealing)),
    serve(routes.deletePackage, (context, call) => deletePackage(context, target(call))),
  ],
  duties: [releaseDuePackages, askToCheckAddresses],
  chores: [followZoneRules, forgetDeletedDrafts],
};
