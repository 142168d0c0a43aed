import { useState } from 'react';

/** Calls `adjustState` during the render in which `value` differs from its previous value. */
export function useOnChange<Value>(value: Value, adjustState: (value: Value) => void): void {
  const [previous, setPrevious] = useState<{ value: Value } | null>(null);
  if (previous && previous.value === value) return;
  setPrevious({ value });
  adjustState(value);
}
