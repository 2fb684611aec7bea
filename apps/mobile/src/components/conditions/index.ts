export { DateField, TimeField } from './fields/DateTimeFields';
export { ZoneField } from './fields/ZoneField';
