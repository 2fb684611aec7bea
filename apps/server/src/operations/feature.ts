import { routes } from '@sealpost/contract';
import type { Feature } from '../feature';
import { serve } from '../http/serve';
import { forgetRateCounts } from './rate-counts';
import { serverInfo } from './server-info';

export const operationsFeature: Feature = {
  routes: [serve(routes.getServerInfo, serverInfo)],
  chores: [forgetRateCounts],
};
