import { CATEGORIES, type Ratings } from '@hoops/core/player/terms.ts';
import { TOP_SCORE } from '@hoops/core/rating/score.ts';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';

/** The scale starts this far out, so that a lone rating still has a shape. */
const HUB = 0.12;
const RADIUS = 94;
/** Every other wedge is lighter, by its first corner. */
const SHADED_FACETS = [0, 2, 4];

/** Corner 0 is at the top, and the rest follow clockwise. */
function corner(index: number, radius: number): { x: number; y: number } {
  const angle = (index * Math.PI) / 3;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function outline(radii: number[]): string {
  return radii
    .map((radius, index) => corner(index, radius))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

const reach = (share: number): number => RADIUS * (HUB + (1 - HUB) * share);
const ring = (share: number): string => outline(CATEGORIES.map(() => reach(share)));

/** The six ratings as a shape, for a blue ground. A blank category has a dashed spoke and no dot. */
export function Hexagon({ ratings, size }: { ratings: Ratings; size: number }): ReactElement {
  const colors = usePalette();
  const radii = CATEGORIES.map((category) => reach((ratings[category] ?? 0) / TOP_SCORE));
  const rated = CATEGORIES.map((category) => ratings[category] !== null);
  const grid = { stroke: colors.onBlue, strokeOpacity: 0.3, fill: 'none' };
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Polygon
        points={ring(1)}
        fill={colors.blueWell}
        stroke={colors.onBlue}
        strokeOpacity={0.55}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Polygon points={ring(2 / 3)} {...grid} />
      <Polygon points={ring(1 / 3)} {...grid} />
      {rated.map((isRated, index) => {
        const { x, y } = corner(index, RADIUS);
        return (
          <Line key={index} x1={0} y1={0} x2={x} y2={y} {...grid} strokeDasharray={isRated ? undefined : [3, 5]} />
        );
      })}
      {rated.includes(true) && (
        <Polygon
          points={outline(radii)}
          fill={colors.amber}
          stroke={colors.amber}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      )}
      {rated.includes(true) &&
        SHADED_FACETS.map((first) => (
          <Polygon
            key={first}
            points={outline(radii.map((radius, index) => (index === first || index === first + 1 ? radius : 0)))}
            fill={colors.onBlue}
            fillOpacity={0.22}
          />
        ))}
      {radii.map((radius, index) => {
        const { x, y } = corner(index, radius);
        return rated[index] && <Circle key={index} cx={x} cy={y} r={5} fill={colors.onBlue} />;
      })}
    </Svg>
  );
}
