import range from 'lodash/range.js';
import type { Marker, Point } from './diagram.ts';
import { COURT } from './dimensions.ts';
import { box, circle, pair, polyline, type Shape } from './shapes.ts';
import { far } from './spots.ts';
import { markerRadius, type CourtView } from './view.ts';

const MIDDLE = COURT.width / 2;
/** The marks along the lane, in metres from the baseline. */
const LANE_MARKS = [1.75, 2.65, 3.0, 3.9, 4.8];
const TRUE_LINE_WIDTH = 0.05;

interface End {
  insideArc: string;
  lane: string;
  lines: string;
  hiddenCircle: string;
  board: string;
  ring: string;
}

/** One end's markings. The far end is the near one turned half way round, so its arcs sweep the same way. */
function endMarkings(turn: (point: Point) => Point): End {
  const at = (across: number, y: number): string => pair(turn({ x: MIDDLE + across, y }));
  const arc = (radius: number, y: number, sweep: 0 | 1): string =>
    `M${at(-radius, y)}A${radius} ${radius} 0 0 ${sweep} ${at(radius, y)}`;
  const { cornerThree, cornerStraight, threeRadius, laneLength, restrictedRadius, ringRadius } = COURT;
  const lane = COURT.laneWidth / 2;
  const [rim, board] = [COURT.basketFromBaseline, COURT.boardFromBaseline];

  const three = `M${at(-cornerThree, 0)}L${at(-cornerThree, cornerStraight)}A${threeRadius} ${threeRadius} 0 0 0 ${at(cornerThree, cornerStraight)}L${at(cornerThree, 0)}`;
  const key = `M${at(-lane, 0)}L${at(-lane, laneLength)}L${at(lane, laneLength)}L${at(lane, 0)}`;
  const ticks = [-1, 1].flatMap((side) => [
    ...LANE_MARKS.map((y) => `M${at(side * lane, y)}L${at(side * (lane + 0.18), y)}`),
    `M${at(side * restrictedRadius, board)}L${at(side * restrictedRadius, rim)}`,
  ]);
  return {
    insideArc: `${three}Z`,
    lane: `${key}Z`,
    lines: [three, key, arc(COURT.circleRadius, laneLength, 0), arc(restrictedRadius, rim, 0), ...ticks].join(''),
    hiddenCircle: arc(COURT.circleRadius, laneLength, 1),
    board: `M${at(-COURT.boardWidth / 2, board)}L${at(COURT.boardWidth / 2, board)}M${at(0, board)}L${at(0, rim - ringRadius)}`,
    ring: circle(turn({ x: MIDDLE, y: rim }), ringRadius),
  };
}

const ENDS = [endMarkings((point) => point), endMarkings(far)];
const bothEnds = (part: keyof End): string => ENDS.map((end) => end[part]).join('');

const BOUNDARY = box(0, 0, COURT.width, COURT.length);
const CENTRE_CIRCLE = circle({ x: MIDDLE, y: COURT.length / 2 }, COURT.circleRadius);
const HALF_WAY_LINE = `M0 ${COURT.length / 2}h${COURT.width}`;

/** Floorboards give the eye a scale where no line is in view. */
function gridLines({ x, y, width, height, closeUp }: CourtView): string {
  const gap = closeUp ? 0.25 : 1;
  const centre = x + width / 2;
  const reach = Math.ceil(width / 2 / gap);
  return range(-reach, reach + 1)
    .map((index) => `M${pair({ x: centre + index * gap, y })}v${height}`)
    .join('');
}

/** The court in metres, from the floor up. */
export function floorShapes(view: CourtView): Shape[] {
  const width = Math.max(TRUE_LINE_WIDTH, markerRadius(view) * 0.11);
  const everything = box(view.x - view.width, view.y - view.height, view.width * 3, view.height * 3);
  if (view.bare)
    return [
      { d: everything, fill: 'floor' },
      { d: gridLines(view), stroke: 'grid', width: view.width / 340 },
    ];
  return [
    { d: everything, fill: 'apron' },
    { d: BOUNDARY, fill: 'floor' },
    { d: bothEnds('insideArc'), fill: 'insideArc' },
    { d: bothEnds('lane') + CENTRE_CIRCLE, fill: 'lane' },
    { d: BOUNDARY + HALF_WAY_LINE + CENTRE_CIRCLE + bothEnds('lines'), stroke: 'courtLine', width },
    { d: bothEnds('hiddenCircle'), stroke: 'courtLine', width: width * 0.7, dash: [0.3, 0.37] },
    { d: bothEnds('board'), stroke: 'defence', width: width * 1.6 },
    { d: bothEnds('ring'), stroke: 'rim', width: width * 1.3 },
  ];
}

/** The walls and taped lines among a frame's markers, which are in metres. */
export function propShapes(markers: readonly Marker[], view: CourtView): Shape[] {
  const unit = markerRadius(view);
  return markers.flatMap(({ shape, x, y, end }): Shape[] => {
    if (shape === 'tape' && end)
      return [{ d: polyline([{ x, y }, end]), stroke: 'cone', width: Math.max(0.04, unit * 0.2) }];
    if (shape !== 'wall') return [];
    const [left, right] = [view.x - view.width, view.x + view.width * 2];
    const brick = unit * 0.7;
    const courses = range(1, 5).flatMap((row) => [
      `M${pair({ x: left, y: y - row * brick })}H${right}`,
      ...range(left + (row % 2) * brick * 1.5, right, brick * 3).map(
        (at) => `M${pair({ x: at, y: y - row * brick })}v${brick}`,
      ),
    ]);
    return [
      { d: box(left, y - view.height, right - left, view.height), fill: 'wall' },
      { d: courses.join(''), stroke: 'apron', width: unit * 0.07 },
      { d: `M${pair({ x: left, y })}H${right}`, stroke: 'defence', width: unit * 0.16 },
    ];
  });
}
