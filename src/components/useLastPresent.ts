import {useState} from 'react';

/** The value, or while it is null, what it was before. */
export function useLastPresent<Value extends object>(
  value: Value | null,
): Value | null {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return value ?? last;
}
