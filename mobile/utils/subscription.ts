import type { Plan, Subscription } from '@second-take/contract';
import { formatDate } from './time';

const MONTHS_PER_YEAR = 12;

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

/** "$9.99 a month" */
export const formatPlanPrice = ({ plan, displayPrice }: { plan: Plan; displayPrice: string }): string =>
  `${displayPrice} a ${PLAN_LABELS[plan].period}`;

/** The yearly plan's saving over twelve monthly payments; 0 if there is none, or if either plan is missing. */
export function getYearlySavingPercent(plans: { plan: Plan; price: number }[]): number {
  const monthly = plans.find(({ plan }) => plan === 'monthly');
  const yearly = plans.find(({ plan }) => plan === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.round(100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR))));
}

export function formatSubscriptionStatus({ plan, status, expiresAt }: Subscription, now: Date): string {
  if (status === 'none' || plan === null || expiresAt === null) return 'You’re on the free plan';
  const expiryDate = formatDate(expiresAt, now);
  switch (status) {
    case 'active':
      return `Your ${plan} plan is active until ${expiryDate}`;
    case 'grace':
      return `Your ${plan} plan was due on ${expiryDate}`;
    case 'expired':
      return `Your ${plan} plan ended on ${expiryDate}`;
  }
}
