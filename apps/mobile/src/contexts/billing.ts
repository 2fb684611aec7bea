import { createContext } from 'react';
import { localBilling, type BillingService } from '@/services/billing';

/** Gives an account its store. A build that sells plans provides its own here. */
export const Billing = createContext<(accountId: string) => BillingService>(localBilling);
