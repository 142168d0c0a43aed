import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Database, Session } from '../storage/database';
import { useWorkflowContext } from './appContext';

interface DatabaseQuery<Result> {
  key: QueryKey;
  /** A commit to one of these runs the query again. */
  tables: Table[];
  read(session: Session): Promise<Result>;
  isEnabled?: boolean;
  /** Shows the previous result while the one for a new `key` loads. */
  keepsPreviousResult?: boolean;
}

export function useDatabaseQuery<Result>({
  key,
  tables,
  read,
  isEnabled,
  keepsPreviousResult,
}: DatabaseQuery<Result>): UseQueryResult<Result> {
  const { database } = useWorkflowContext();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { tableNames: tables.map(getTableName) },
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}

/** Keeps the results of `useDatabaseQuery` current. Returns a function that stops it. */
export function refreshQueriesOnCommit(database: Database, queryClient: QueryClient): () => void {
  return database.subscribe((hasTableChanged) => {
    const filter: QueryFilters = {
      predicate: ({ meta }) =>
        (meta?.tableNames as string[] | undefined)?.some(hasTableChanged) ?? false,
    };
    // Invalidation alone would let a first read that began before the commit count as current.
    void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
  });
}
