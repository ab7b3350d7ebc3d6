import { startTransition, useEffect, useState } from 'react';
import type { Observable } from '@/observable';
import { afterPaint } from '@/platform/afterPaint';

/** As `useObserved`, but a change does not render this component before the next frame has been painted. */
export function useObservedAfterPaint<Value>({ subscribe, get }: Observable<Value>): Value {
  const [painted, setPainted] = useState(get);
  useEffect(() => {
    let cancel: (() => void) | undefined;
    function follow(): void {
      cancel?.();
      cancel = afterPaint(() => startTransition(() => setPainted(get)));
    }
    // It may have changed between the render and this effect.
    follow();
    const unsubscribe = subscribe(follow);
    return () => {
      unsubscribe();
      cancel?.();
    };
  }, [subscribe, get]);
  return painted;
}
