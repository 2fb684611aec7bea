export { ConditionBuilder } from './builder/ConditionBuilder';
export { ConditionSummary } from './ConditionSummary';
export { ConditionStandings } from './Standing';
