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
export { type Facts, trueFrom, withAllGranted } from './schedule/facts';
export { nextBirthdayYear, type Occasion, occasionsOf, occasionWithKey } from './schedule/repeats';
export { dayOfSend, intendedDay, type SendDay, specialCondition } from './schedule/send-day';
export { canSendAgain, dueSend, repeatOpensAt, sendsAtOnce, upcomingDeliveries } from './schedule/sends';
export { sendNowEffect, standingOf, stillMatters } from './schedule/standing';
export {
  ageIfKnown,
  birthdayIn,
  birthYearOf,
  hasBirthYear,
  inLeapYear,
  isBirthDate,
  isBornAfter,
  withoutYear,
} from './time/birth-dates';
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
  BIRTHDAY_TIME,
  clockOf,
  countsYears,
  isOnBirthday,
  isRepeat,
  isTimed,
  type OnBirthday,
  type Repeat,
  type Timed,
} from './tree/kinds';
export {
  ageCondition,
  allOf,
  anyOf,
  birthdayCondition,
  birthdaysCondition,
  dateCondition,
  deathCondition,
  emptyTree,
  eventCondition,
  manualCondition,
  nowCondition,
  recurringCondition,
  silenceCondition,
} from './tree/nodes';
export {
  birthDateSchema,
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
  birthdayPeopleIn,
  conditionsIn,
  conditionsOfKind,
  findNode,
  groupsAround,
  groupsIn,
  hasRepeat,
  isGroup,
  needs,
  peopleIn,
  repeatsIn,
  requiredWith,
  sameConditions,
} from './tree/walk';
export {
  formatBirthDate,
  formatCountdown,
  formatDate,
  formatDay,
  formatMoment,
  formatMonth,
  formatOwnClock,
  formatTime,
  formatZone,
  formatZoneGap,
  type Reader,
  zoneCity,
} from './wording/dates';
export { capitalised, countOf, formatList, nameOf, type WordingContext } from './wording/names';
export { cardWords, CONDITION_NAMES, describeNode } from './wording/phrases';
export { formatDelay } from './wording/spans';
export { type Clause, summarize, type Summary } from './wording/summary';
export { buildTimeline, type Timeline, type TimelineSend } from './wording/timeline';
export { type WhatIf, type WhatIfQuestion, whatIfQuestions, whyUndated } from './wording/what-if';
