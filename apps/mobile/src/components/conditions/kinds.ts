import {
  type ConditionGroup,
  type ConditionKind,
  conditionsIn,
  type GroupKind,
  hasRepeat,
  isRepeat,
} from '@sealpost/conditions';
import type { Tone } from '@sealpost/contract/colours';
import type { IconName } from '@/components/kit';

export const CONDITION_LOOKS: Record<ConditionKind, { icon: IconName; tone: Tone; hint: string }> = {
  date: { icon: 'calendar-outline', tone: 'primary', hint: 'A day and time, anywhere' },
  age: { icon: 'gift-outline', tone: 'accent', hint: 'A milestone, such as turning 18' },
  birthday: { icon: 'balloon-outline', tone: 'accent', hint: 'Their next one, even at midnight' },
  birthdays: { icon: 'sparkles-outline', tone: 'accent', hint: 'Year after year, or up to an age' },
  recurring: { icon: 'repeat-outline', tone: 'success', hint: 'Every week, month or year' },
  death: { icon: 'leaf-outline', tone: 'neutral', hint: 'Confirmed by people you trust' },
  event: { icon: 'flag-outline', tone: 'warning', hint: 'A wedding day, or when they need you' },
  silence: { icon: 'hourglass-outline', tone: 'neutral', hint: 'After months with no word from you' },
  manual: { icon: 'hand-left-outline', tone: 'warning', hint: 'When you tap Send now' },
  now: { icon: 'flash-outline', tone: 'warning', hint: 'As soon as it is active' },
};

export const GROUP_TONES: Record<GroupKind, Tone> = { or: 'primary', and: 'accent' };

function repeatsAfter(group: ConditionGroup): string {
  const [awaited, another] = conditionsIn(group).filter((condition) => !isRepeat(condition));
  if (another) return 'It waits for the other conditions, then repeats';
  if (awaited?.kind === 'death') return 'It repeats only after your death';
  if (awaited?.kind === 'manual') return 'It repeats only after you tap Send now';
  return 'It waits for the other condition, then repeats';
}

/** What a group means. A repeat is not used up by coming first, so a group with one is worded for that. */
export function groupMeaning(group: ConditionGroup): string {
  if (group.kind === 'or') return hasRepeat(group) ? 'Any of these is enough' : 'Whichever comes first';
  if (hasRepeat(group)) return repeatsAfter(group);
  return `Only when ${group.children.length === 2 ? 'both' : 'all'} have happened`;
}
