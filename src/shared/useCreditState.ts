import { INITIAL_CREDIT_STATE, type CreditState } from '../domain/credits';
import { getCreditState } from '../storage/creditRepository';
import { creditCache } from '../storage/schema/credits';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The app fills this query before its first render. */
export const CREDITS_QUERY_KEY = ['credits'];

/** Returns the last state that the server reported, so it also works offline. */
export function useCreditState(): CreditState {
  const query = useDatabaseQuery({
    key: CREDITS_QUERY_KEY,
    tables: [creditCache],
    read: getCreditState,
  });
  return query.data ?? INITIAL_CREDIT_STATE;
}
