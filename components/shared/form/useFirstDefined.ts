import { useState } from 'react';

/** Keeps the first loaded version of a record, so a form is unaffected by later changes to it. */
export function useFirstDefined<T>(value: T | undefined): T | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
