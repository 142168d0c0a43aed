import { BYTES_PER_MEGABYTE } from './limits';

export type ProductId = 'pro_monthly' | 'pro_yearly';

export type Plan = 'free' | ProductId;

/** The server is authoritative; the app keeps the last state that it received. */
export interface CreditState {
  plan: Plan;
  freeRemaining: number;
  monthlyRemaining: number;
  /** The next refill. */
  periodResetAt: string | null;
  /** The renewal date. */
  expiresAt: string | null;
  entitlementState: 'active' | 'grace' | 'expired' | 'revoked' | null;
  maxFileBytes: number;
  maxOpsPerRequest: number;
}

export interface LedgerEntry {
  id: number;
  delta: number;
  reason: 'grant_free' | 'grant_monthly' | 'charge' | 'refund';
  jobId: string | null;
  at: string;
}

export const FREE_LIMITS = { allowance: 5, maxOpsPerRequest: 1, maxFileMegabytes: 10 };
export const PRO_LIMITS = { allowance: 100, maxOpsPerRequest: 10, maxFileMegabytes: 50 };

/** The state of a device that has not reached the server yet. */
export const INITIAL_CREDIT_STATE: CreditState = {
  plan: 'free',
  freeRemaining: FREE_LIMITS.allowance,
  monthlyRemaining: 0,
  periodResetAt: null,
  expiresAt: null,
  entitlementState: null,
  maxFileBytes: FREE_LIMITS.maxFileMegabytes * BYTES_PER_MEGABYTE,
  maxOpsPerRequest: FREE_LIMITS.maxOpsPerRequest,
};

/** The longest time after its expiry for which the server keeps an unverified subscription. */
const MAX_GRACE_MS = 16 * 86_400_000;

/**
 * Returns the free plan once a cached Pro state is past its expiry and grace. Grace also runs from
 * `syncedAt`, the device's own time, so that a wrong clock cannot override the server's answer.
 */
export function expireCachedPlan(credits: CreditState, syncedAt: string, now: Date): CreditState {
  const { plan, expiresAt, freeRemaining } = credits;
  if (plan === 'free' || !expiresAt) return credits;
  const graceEndMs = Math.max(Date.parse(expiresAt), Date.parse(syncedAt)) + MAX_GRACE_MS;
  if (now.getTime() < graceEndMs) return credits;
  return { ...INITIAL_CREDIT_STATE, freeRemaining, expiresAt, entitlementState: 'expired' };
}

export function getBalance(credits: CreditState): number {
  return credits.plan === 'free' ? credits.freeRemaining : credits.monthlyRemaining;
}

export function getAllowance(credits: CreditState): number {
  return (credits.plan === 'free' ? FREE_LIMITS : PRO_LIMITS).allowance;
}

/** Returns the cost of the largest request that the server would accept. */
export function getMaxOperationCount(credits: CreditState): number {
  return Math.min(getBalance(credits), credits.maxOpsPerRequest);
}

/** Returns the error code with which the server would refuse a request, or null. */
export function findRefusalCode(
  credits: CreditState,
  operationCount: number,
): 'request_over_cap' | 'insufficient_balance' | null {
  if (operationCount <= getMaxOperationCount(credits)) return null;
  return getBalance(credits) < credits.maxOpsPerRequest
    ? 'insufficient_balance'
    : 'request_over_cap';
}
