import type { Billing } from '@/services/billing/types';

export const sampleBilling: Billing | null = null;
