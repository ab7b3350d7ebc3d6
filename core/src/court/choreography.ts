import { findDamage } from './damage.ts';
import type { DiagramFrame } from './diagram.ts';
import { mirrorFrames } from './frames.ts';
import { spritesOf, type Sprite } from './sprites.ts';
import { strokesOf, type Stroke } from './strokes.ts';
import { timelineOf, type Timeline } from './timeline.ts';
import { fitView, type CourtView } from './view.ts';

/** All that it takes to draw a document at any time. */
export interface Choreography {
  timeline: Timeline;
  view: CourtView;
  sprites: Sprite[];
  strokes: Stroke[];
}

interface Staging {
  /** Changes or replaces the view that fits the action. */
  frame?: (fitted: CourtView, timeline: Timeline) => CourtView;
  mirrored?: boolean;
  /** Samples only the start, for a picture that does not move. */
  still?: boolean;
}

/** Gives nothing for a damaged document. */
export function choreograph(
  frames: readonly DiagramFrame[],
  { frame, mirrored, still }: Staging = {},
): Choreography | undefined {
  if (findDamage(frames)) return undefined;
  const timeline = timelineOf(mirrored ? mirrorFrames(frames) : frames);
  const fitted = fitView(timeline);
  const view = frame?.(fitted, timeline) ?? fitted;
  return {
    timeline,
    view,
    sprites: spritesOf(timeline, view, still ? 0 : undefined),
    strokes: strokesOf(timeline, view),
  };
}
