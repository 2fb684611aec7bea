export { findProblems } from './problems/find';
export { explainProblem, type Fix } from './problems/fixes';
export { isSound } from './problems/flaws';
export {
  type ConditionPerson,
  factsOf,
  personIn,
  type Problem,
  type ProblemCode,
  type ProblemContext,
} from './problems/problem';
export type { Facts } from './schedule/facts';
export { canSendAgain, dueSend, sendsAtOnce, upcomingDeliveries } from './schedule/sends';
export { sendNowEffect, standingOf, stillMatters } from './schedule/standing';
export {
  ageOn,
  DAY,
  daysAfter,
  endOfMonth,
  FIRST_DATE,
  isCalendarDate,
  isClockTime,
  LAST_DATE,
  monthsAfter,
  yearsAfter,
} from './time/calendar';
export { clockAt, instantOf, isTimeZone, ZONE_DATA_VERSION } from './time/zones';
export {
  combineWith,
  duplicateCondition,
  inZone,
  moveToGroup,
  removeNode,
  setGroupKind,
  shiftNode,
  updateCondition,
} from './tree/edits';
export {
  ageCondition,
  allOf,
  anyOf,
  dateCondition,
  deathCondition,
  emptyTree,
  manualCondition,
  nowCondition,
  recurringCondition,
} from './tree/nodes';
export {
  calendarDateSchema,
  type Condition,
  CONDITION_LIMITS,
  type ConditionGroup,
  type ConditionKind,
  type ConditionNode,
  type ConditionOf,
  type ConditionTree,
  conditionTreeSchema,
  type GroupKind,
  timeZoneSchema,
} from './tree/schema';
export {
  conditionsIn,
  conditionsOfKind,
  findNode,
  groupsAround,
  groupsIn,
  hasRepeat,
  isGroup,
  needs,
  peopleIn,
  sameConditions,
} from './tree/walk';
export {
  formatCountdown,
  formatDate,
  formatDay,
  formatMoment,
  formatOwnClock,
  formatTime,
  formatZone,
  formatZoneGap,
  type Reader,
  zoneCity,
} from './wording/dates';
export { capitalised, countOf, formatList, nameOf, type WordingContext } from './wording/names';
export { cardWords, CONDITION_NAMES, describeNode } from './wording/phrases';
export { type Clause, summarize, type Summary } from './wording/summary';
export { buildTimeline, type Timeline, type TimelineSend, type WhatIf } from './wording/timeline';
