import { and, lt } from 'drizzle-orm';
import { courierProblem } from '../../features/deliveries/courier-problem';
import { awaitsMailServer, deliveries } from '../../features/deliveries/tables';
import { packages } from '../../features/packages/tables';
import { healthCheck, overdueBefore, SEE_THE_LOG } from '../../platform/operations/health';
import { heldSince } from '../../platform/operations/hold';
import { clockProblem } from './clock';

export const deliveryChecks = [
  healthCheck(
    'clock',
    'Run “date”. If it is right, run “sealpost confirm-time” with today’s date. If not, set the machine’s clock.',
    clockProblem,
  ),
  healthCheck(
    'courier',
    'Run “sealpost check”, and put back the key that it names. If the courier runs apart, see that it is up.',
    courierProblem,
  ),
  healthCheck(
    'held',
    'Run “sealpost held” to see what would be sent, and then “sealpost release”.',
    async ({ db }) => (await heldSince(db)) && 'Deliveries are held after a restore.',
  ),
  healthCheck(
    'stuck-package',
    `Ask its owner to open the package and save it again. If they cannot, install a newer release. ${SEE_THE_LOG}`,
    async ({ db, clock }) =>
      (await db.$count(packages, lt(packages.stuckSince, overdueBefore(clock)))) > 0 &&
      'A package that is due cannot be sent. The log names it.',
  ),
  healthCheck(
    'mail-server',
    'Run “sealpost check” to see the mail server’s answer. If its password has changed, run “sealpost setup” again. The deliveries go by themselves afterwards.',
    async ({ db, clock }) =>
      (await db.$count(deliveries, and(awaitsMailServer, lt(deliveries.createdAt, overdueBefore(clock))))) >
        0 && 'Deliveries are overdue: the mail server is away, or will not send for us.',
  ),
];
