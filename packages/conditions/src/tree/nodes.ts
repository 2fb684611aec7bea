import { nanoid } from 'nanoid/non-secure';
import type {
  Condition,
  ConditionGroup,
  ConditionNode,
  ConditionOf,
  ConditionTree,
  GroupKind,
} from './schema';

/** Ids only tell the nodes of one tree apart. They are not secrets. */
const newId = () => nanoid(10);

export const groupOf = (kind: GroupKind, children: ConditionNode[]): ConditionGroup => ({
  id: newId(),
  kind,
  params: {},
  children,
});

/** AND: only when all have happened. */
export const allOf = (...children: ConditionNode[]): ConditionGroup => groupOf('and', children);

/** OR: whichever comes first. */
export const anyOf = (...children: ConditionNode[]): ConditionGroup => groupOf('or', children);

export const emptyTree = (): ConditionTree => allOf();

const leaf = <Kind extends Condition['kind'], Params>(kind: Kind, params: Params) => ({
  id: newId(),
  kind,
  params,
  children: [],
});

export const nowCondition = (): ConditionOf<'now'> => leaf('now', {});

export const manualCondition = (): ConditionOf<'manual'> => leaf('manual', {});

export const dateCondition = (params: ConditionOf<'date'>['params']): ConditionOf<'date'> =>
  leaf('date', params);

export const ageCondition = (params: ConditionOf<'age'>['params']): ConditionOf<'age'> => leaf('age', params);

export const deathCondition = (params: ConditionOf<'death'>['params']): ConditionOf<'death'> =>
  leaf('death', params);

export const recurringCondition = (params: ConditionOf<'recurring'>['params']): ConditionOf<'recurring'> =>
  leaf('recurring', params);

export const birthdayCondition = (params: ConditionOf<'birthday'>['params']): ConditionOf<'birthday'> =>
  leaf('birthday', params);

export const birthdaysCondition = (params: ConditionOf<'birthdays'>['params']): ConditionOf<'birthdays'> =>
  leaf('birthdays', params);

export const eventCondition = (params: ConditionOf<'event'>['params']): ConditionOf<'event'> =>
  leaf('event', params);

export const silenceCondition = (params: ConditionOf<'silence'>['params']): ConditionOf<'silence'> =>
  leaf('silence', params);

export const copyOf = (condition: Condition): Condition => ({ ...condition, id: newId() });
