import { startTransition, useEffect, useState } from 'react';

interface Growth {
  first: number;
  batch: number;
  /** It starts again from `first` when this changes. */
  of?: unknown;
  paused?: boolean;
}

/** How many of a list's rows to show. It grows in transitions, which give way to every touch and frame. */
export function useGrowingCount(total: number, { first, batch, of, paused }: Growth): number {
  const [grown, setGrown] = useState({ of, count: first });
  const count = grown.of === of ? grown.count : first;
  useEffect(() => {
    if (count >= total || paused) return;
    const frame = requestAnimationFrame(() => startTransition(() => setGrown({ of, count: count + batch })));
    return () => cancelAnimationFrame(frame);
  }, [count, total, batch, of, paused]);
  return count;
}
