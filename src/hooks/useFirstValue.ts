import { useState } from 'react';

/** Keeps the first `value` that is present, so that an open editor ignores later changes. */
export function useFirstValue<Value extends object>(value: Value | null | undefined): Value | null {
  const [firstValue, setFirstValue] = useState(value ?? null);
  if (!firstValue && value) setFirstValue(value);
  return firstValue;
}
