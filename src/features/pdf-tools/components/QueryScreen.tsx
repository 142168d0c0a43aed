import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../../design/Screen';
import { QueryFallback } from '../../../design/States';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Returns the whole screen, header included. */
  children(data: Data): ReactElement;
}

/** Shows the loading and error states of `query` under `title`. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.isSuccess) return children(query.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={query} />
    </Screen>
  );
}
