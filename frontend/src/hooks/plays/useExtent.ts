import type { Frames } from '@hoops/core/board/frames.ts';
import { extentOf, type Extent } from '@hoops/core/board/picture.ts';
import { useCallback, useState } from 'react';
import { useDeviceValue } from '../useDeviceValue';

/**
 * How much of the court the board shows. A drawn play opens as large as it fits, and an empty one as the coach last
 * had an empty one. A play that grows into the back court is shown whole.
 */
export function useExtent(frames: Frames): [Extent, (extent: Extent) => void] {
  const needed = extentOf(frames);
  const [preferred = 'full', prefer] = useDeviceValue<Extent>('plays.extent');
  const [openedEmpty] = useState(() => frames.every(({ lines }) => lines.length === 0));
  const [choice, setChoice] = useState({ extent: openedEmpty ? preferred : needed, despiteBackCourt: false });
  const choose = useCallback(
    (extent: Extent) => {
      setChoice({ extent, despiteBackCourt: needed === 'full' });
      if (openedEmpty) prefer(extent);
    },
    [needed, openedEmpty, prefer],
  );
  return [needed === 'full' && !choice.despiteBackCourt ? 'full' : choice.extent, choose];
}
