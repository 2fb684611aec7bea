import type { Plan } from './limits';

export const planNames: Record<Plan, string> = {
  free: 'Free',
  personal: 'Personal',
  professional: 'Professional',
};
