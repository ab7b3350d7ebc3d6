import type { Frames } from '@hoops/core/board/frames.ts';
import { BOARD_VIEWS, extentOf } from '@hoops/core/board/picture.ts';
import { useMemo, type ReactElement } from 'react';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { DiagramPlayer, type DiagramPlayerProps } from '../court/DiagramPlayer';

/** A play in motion. A frame without a note is captioned with its actions. */
export function PlayPlayer({
  frames,
  ...player
}: Omit<DiagramPlayerProps, 'frames' | 'view'> & { frames: Frames }): ReactElement {
  const words = useFrameWords();
  const captioned = useMemo(
    () => frames.map((frame) => ({ ...frame, caption: words.caption(frame) })),
    [frames, words],
  );
  return <DiagramPlayer {...player} frames={captioned} view={BOARD_VIEWS[extentOf(frames)]} />;
}
