import type { ReactElement, ReactNode } from 'react';
export function DevFrame({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
