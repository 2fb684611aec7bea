import { accountRoutes } from './accounts';
import { copyRoutes } from './copies';
import { deliveryRoutes } from './deliveries';
import { itemRoutes } from './items';
import { linkRoutes } from './links';
import { movingRoutes } from './moving';
import { packageRoutes } from './packages';
import { peopleRoutes } from './people';
import { vaultRoutes } from './vault';
import { verificationRoutes } from './verification';
import { deputyRoutes } from './deputies';
import { trustedRoutes } from './trusted';
import { checkInRoutes } from './check-ins';
import { eventRoutes } from './events';

export * from './accounts';
export * from './copies';
export * from './death-standing';
export * from './deliveries';
export { confirmersOf, keptThroughMove } from './event-progress';
export * from './fields';
export * from './items';
export { planNames } from './plan-names';
export * from './limits';
export * from './links';
export * from './moving';
export * from './package-change';
export * from './package-states';
export * from './packages';
export * from './people';
export * from './planner';
export * from './progress';
export * from './send-contents';
export * from './subject';
export * from './text';
export * from './vault';
export * from './verification';

export const routes = {
  ...vaultRoutes,
  ...accountRoutes,
  ...itemRoutes,
  ...copyRoutes,
  ...peopleRoutes,
  ...packageRoutes,
  ...deliveryRoutes,
  ...verificationRoutes,
  ...eventRoutes,
  ...checkInRoutes,
  ...linkRoutes,
  ...trustedRoutes,
  ...deputyRoutes,
  ...movingRoutes,
};
