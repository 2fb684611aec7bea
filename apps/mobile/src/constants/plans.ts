import type { Plan } from '@sealpost/contract';

export const planNames: Record<Plan, string> = {
  free: 'Free',
  personal: 'Personal',
  professional: 'Professional',
};
