export { ConditionBuilder } from './builder/ConditionBuilder';
export { ConditionSummary } from './ConditionSummary';
export { DateField, TimeField } from './fields/DateTimeFields';
export { ZoneField } from './fields/ZoneField';
export { ConditionStandings } from './Standing';
export { YearLine } from './timeline/YearLine';
