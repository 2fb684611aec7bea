// Bundled and run on other engines and in other zones, so it uses nothing but the package's entry.
import { conditionTreeSchema, upcomingDeliveries } from '../src';
import firstCases from './cases.json';
import familyCases from './family-cases.json';

export const cases = [...firstCases, ...familyCases];

export function runCases() {
  const failed = cases.filter(({ tree, facts, limit, expected }) => {
    const moments = upcomingDeliveries(conditionTreeSchema.parse(tree), facts, limit);
    return moments.map(Number).join() !== expected.map((instant) => Date.parse(instant)).join();
  });
  return { ran: cases.length, failed: failed.map(({ name }) => name) };
}
