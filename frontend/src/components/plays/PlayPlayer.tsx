import { withTiming } from '@hoops/core/board/carry.ts';
import type { Frames } from '@hoops/core/board/frames.ts';
import { BOARD_VIEWS, extentOf } from '@hoops/core/board/picture.ts';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { DiagramPlayer, type DiagramPlayerProps } from '../court/DiagramPlayer';

/** More than a drill gets, since ten players on a full court need it. The controls still fit underneath. */
const HEIGHT_SHARE = 0.56;

/** A play in motion. A frame without a note is captioned with its actions. */
export function PlayPlayer({
  frames,
  ...player
}: Omit<DiagramPlayerProps, 'frames' | 'view'> & { frames: Frames }): ReactElement {
  const words = useFrameWords();
  const captioned = useMemo(
    () => withTiming(frames).map((frame) => ({ ...frame, caption: words.caption(frame) })),
    [frames, words],
  );
  const maxHeight = useWindowDimensions().height * HEIGHT_SHARE;
  return <DiagramPlayer maxHeight={maxHeight} {...player} frames={captioned} view={BOARD_VIEWS[extentOf(frames)]} />;
}
