import { routes } from '@sealpost/contract';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { forgetRateCounts } from '../../platform/operations/rate-counts';
import { deliveryChecks } from './health';
import { serverInfo } from './server-info';

export const operationsFeature: Feature = {
  routes: [serve(routes.getServerInfo, serverInfo)],
  chores: [forgetRateCounts],
  health: deliveryChecks,
};
