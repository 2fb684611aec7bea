// A first line to write from, for the parent who is looking at an empty page.
import { formatDate } from '@sealpost/conditions';
import type { PlannerOccasion } from '@sealpost/contract';

/** From the first birthday on. */
const GROWING_UP = [
  'Tell the story of the day they were born.',
  'Which words and games do you share now?',
  'What do they do that makes you laugh?',
  'Tell a bedtime story with them as the hero.',
  'What should they know on a first day of school?',
  'What did you love doing when you were six?',
  'How do you make a friend, and keep one?',
  'Tell them about a time you were scared, and brave.',
  'Pass on a recipe, a song or a joke of yours.',
  'Ten years old: ten things you love about them.',
  'Where does your family come from?',
  'Tell them about a mistake, and how you mended it.',
  'What was it like for you, being thirteen?',
  'What can they do on a day when they feel alone?',
  'Which books, films and music made you who you are?',
  'What do you know about love, and a broken heart?',
  'How did you choose what to do with your life?',
  'What do you hope for them, now that they are grown?',
  'What makes a place a home?',
  'What do you wish you had known at twenty?',
  'What do you most want them to remember?',
];

const ANY_DAY = [
  'Tell them about a day with them that you often think of.',
  'What do you admire in them?',
  'What would you do together today?',
  'What would you like to thank them for?',
  'What do you wish them for the time ahead?',
];

export const promptFor = ({ age, date }: PlannerOccasion): string =>
  GROWING_UP[(age ?? 0) - 1] ??
  ANY_DAY[date.split('-').reduce((sum, part) => sum + Number(part), 0) % ANY_DAY.length] ??
  '';

export const suggestedTitleFor = ({ age, date }: PlannerOccasion): string =>
  age === undefined ? `For ${formatDate(date)}` : `You are ${age}`;

/** "Age 5", or "14 June 2031". */
export const occasionName = ({ age, date }: PlannerOccasion): string =>
  age === undefined ? formatDate(date) : `Age ${age}`;
