import { middleOf, type Picture } from '@hoops/core/board/picture.ts';
import { mergeShapes, shapesOf } from '@hoops/core/court/layers.ts';
import { circle, pair, polyline } from '@hoops/core/court/shapes.ts';
import { markerRadius, type CourtView } from '@hoops/core/court/view.ts';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { CourtCanvas, Shapes } from '../court/Shapes';

const EARLIER_OPACITY = 0.22;

export interface FrameLinesProps {
  picture: Picture;
  view: CourtView;
  /** The frame before, drawn faintly. */
  earlier?: Picture;
  selected?: number;
}

export function FrameLines({ picture, view, earlier, selected }: FrameLinesProps): ReactElement {
  const colors = usePalette();
  const { strokes, problems } = picture;
  const [sound, marked] = [false, true].map((wanted) => strokes.filter((_, index) => !!problems[index] === wanted));
  const halo = selected === undefined ? undefined : strokes[selected];
  return (
    <CourtCanvas view={view}>
      {earlier && (
        <G opacity={EARLIER_OPACITY}>
          <Shapes shapes={mergeShapes(earlier.strokes.flatMap(shapesOf))} />
        </G>
      )}
      {halo && (
        <Path
          d={polyline(halo.points)}
          fill="none"
          stroke={colors.amber}
          strokeOpacity={0.4}
          strokeWidth={markerRadius(view)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <Shapes shapes={mergeShapes(sound!.flatMap(shapesOf))} />
      <Shapes shapes={mergeShapes(marked!.flatMap(shapesOf))} color={colors.redText} />
    </CourtCanvas>
  );
}

/** An exclamation mark on each action that makes no sense, so that colour is not the only sign. */
export function ProblemMarks({ picture, view }: Pick<FrameLinesProps, 'picture' | 'view'>): ReactElement | null {
  const colors = usePalette();
  const marked = picture.strokes.filter((_, index) => picture.problems[index]);
  if (marked.length === 0) return null;
  return (
    <CourtCanvas view={view}>
      {marked.map((stroke, index) => (
        <G key={index} transform={`translate(${pair(middleOf(picture, stroke))}) scale(${markerRadius(view) * 0.68})`}>
          <Path d={circle({ x: 0, y: 0 }, 1)} fill={colors.redText} />
          <Path d="M0 -.5V.1M0 .52v.01" stroke={colors.card} strokeWidth={0.28} strokeLinecap="round" />
        </G>
      ))}
    </CourtCanvas>
  );
}
