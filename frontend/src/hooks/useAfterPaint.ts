import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/platform/afterPaint';

/** The value, once a frame has been painted with it. `useDeferredValue` would start its work before that frame. */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [painted, setPainted] = useState(first);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(() => value))), [value]);
  return painted;
}
