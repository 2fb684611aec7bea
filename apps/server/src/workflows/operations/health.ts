import { and, lt } from 'drizzle-orm';
import { courierProblem } from '../../features/deliveries/courier-problem';
import { awaitsMailServer, deliveries } from '../../features/deliveries/tables';
import { packages } from '../../features/packages/tables';
import type { HealthCheck } from '../../platform/feature';
import { overdueBefore } from '../../platform/operations/health';
import { heldSince } from '../../platform/operations/hold';

export const deliveryChecks: HealthCheck[] = [
  courierProblem,
  async ({ db }) => (await heldSince(db)) && 'Deliveries are held after a restore.',
  async ({ db, clock }) =>
    (await db.$count(packages, lt(packages.stuckSince, overdueBefore(clock)))) > 0 &&
    'A package that is due cannot be sent. The log names it.',
  async ({ db, clock }) =>
    (await db.$count(deliveries, and(awaitsMailServer, lt(deliveries.createdAt, overdueBefore(clock))))) >
      0 && 'Deliveries are overdue: the mail server is away, or will not send for us.',
];
