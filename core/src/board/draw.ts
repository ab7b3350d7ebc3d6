import type { DiagramFrame, DiagramLine, Marker, Point } from '../court/diagram.ts';
import { isDefender, isFlight, markerIn } from '../court/frames.ts';
import { distance } from '../court/geometry.ts';
import { curvedPath, distanceToPath, straightPath } from '../court/path.ts';
import { SPOTS } from '../court/spots.ts';
import { flightBy, holderIn, moveBy, nearest, opponentOf } from './cast.ts';
import { addFrame, editFrame, frameCount, hasRoomForFrame, type Frames } from './frames.ts';
import { endOfLine, sceneAt, screenedAt, teammateAt, type Scene } from './lines.ts';
import { bendsOf } from './smooth.ts';
import { onFloor } from './spacing.ts';

export const DRAWING_TOOLS = ['auto', 'cut', 'pass', 'dribble', 'screen'] as const;
export type DrawingTool = (typeof DRAWING_TOOLS)[number];

export interface Stroke {
  tool: DrawingTool;
  actor: string;
  /** It began where the actor's move in this frame ends, so it carries on from there. */
  carriesOn: boolean;
  /** In metres. */
  points: readonly Point[];
  /** How near the finger must lift to a marker to mean it, in metres. */
  reach: number;
}

export type StrokeRefusal = 'tooShort' | 'noReceiver' | 'tooManyFrames';
export type Drawn = { frames: Frames; at: number; line: DiagramLine } | { refusal: StrokeRefusal };

const SHORTEST_STROKE = 0.7;
/** The rim is a smaller target than a player, which leaves room for a drive that ends just short of it. */
const RIM_SHARE_OF_REACH = 0.7;
/** A teammate who runs this near a screen is using it. */
const USES_SCREEN = 1.9;
const UNDER_THE_BASKET = 2.6;
const BESIDE_THE_BALL = 1.7;

function readFlight(scene: Scene, { actor, tool, reach }: Stroke, end: Point): DiagramLine | undefined {
  const toRim = distance(end, SPOTS.rim);
  const receiver = teammateAt(scene, actor, end, Math.min(toRim, tool === 'pass' ? reach * 3 : reach));
  if (receiver) return { from: actor, to: receiver, kind: 'pass' };
  return toRim <= reach * (tool === 'pass' ? 1.5 : RIM_SHARE_OF_REACH)
    ? { from: actor, to: SPOTS.rim, kind: 'shot' }
    : undefined;
}

const isSetFor = ({ frame }: Scene, screen: DiagramLine, player: Marker): boolean =>
  screen.kind === 'screen' && (screen.to === player.id || screen.to === opponentOf(frame.markers, player)?.id);

/** How near a player a stroke must end to be a screen. Basketball settles the doubtful cases. */
function screenReach(scene: Scene, { tool, reach }: Stroke, actor: Marker, end: Point): number {
  const handler = markerIn(scene.frame, holderIn(scene.frame));
  const onBall = handler ? [handler, opponentOf(scene.frame.markers, handler) ?? handler] : [];
  const comesOffScreen = scene.frame.lines.some((line) => isSetFor(scene, line, actor));
  // Rolls and basket cuts end in a crowd, so there only a stroke right onto a player is a screen.
  if (tool === 'auto' && (comesOffScreen || distance(end, SPOTS.rim) < UNDER_THE_BASKET)) return reach / 2;
  // A ball screen is drawn to where the screener will stand, which is beside the defender.
  return nearest(onBall, end, BESIDE_THE_BALL) ? Math.max(reach, BESIDE_THE_BALL) : reach;
}

/** What a stroke says, given whether its player has the ball when it begins. */
function readStroke(scene: Scene, stroke: Stroke, actor: Marker, hasBall: boolean): DiagramLine | undefined {
  const { tool, points } = stroke;
  const end = onFloor(points.at(-1)!);
  const flight = tool === 'pass' || (tool === 'auto' && hasBall) ? readFlight(scene, stroke, end) : undefined;
  if (flight || tool === 'pass') return flight;

  const via = bendsOf(points).map(onFloor);
  const move = { from: actor.id, to: end, ...(via.length > 0 && { via }) };
  if (tool === 'dribble' || (tool === 'auto' && hasBall)) return { ...move, kind: 'dribble' };
  if (tool === 'cut' || isDefender(actor)) return { ...move, kind: 'cut' };
  const screened = screenedAt(scene, actor.id, end, screenReach(scene, stroke, actor, end));
  return screened ? { ...move, to: screened, kind: 'screen' } : { ...move, kind: tool === 'auto' ? 'cut' : 'screen' };
}

function usesScreen(scene: Scene, screen: DiagramLine, move: DiagramLine): boolean {
  const mover = markerIn(scene.frame, move.from);
  if (!mover || screen.kind !== 'screen' || screen.from === move.from) return false;
  if (isDefender(mover) || isFlight(move) || move.kind === 'screen') return false;
  if (isSetFor(scene, screen, mover)) return true;
  if (typeof move.to === 'string') return false;
  return distanceToPath(curvedPath([mover, ...(move.via ?? []), move.to]), endOfLine(scene, screen)) <= USES_SCREEN;
}

/** Whether a line has to wait for something that is already in the frame. */
function waitsForOthers(frames: Frames, at: number, line: DiagramLine): boolean {
  const scene = sceneAt(frames, at);
  const { lines } = scene.frame;
  if (line.kind === 'shot') return lines.length > 0;
  if (line.kind === 'screen' && typeof line.to === 'string' && moveBy(scene.frame, line.to)) return true;
  // Screening the screener: the first screen has to be set before its setter can be freed.
  if (lines.some(({ from, kind }) => kind === 'screen' && isSetFor(scene, line, markerIn(scene.frame, from)!)))
    return true;
  if (lines.some((screen) => usesScreen(scene, screen, line))) return true;
  // A screener holds the screen until the teammate has come off it, and only then rolls or pops.
  const held = frames[at - 1] && moveBy(sceneAt(frames, at - 1).frame, line.from);
  return !!held && lines.some((move) => usesScreen({ ...scene, next: scene.frame }, held, move));
}

const isBusy = (frame: DiagramFrame, id: string): boolean =>
  !!(moveBy(frame, id) ?? flightBy(frame, id) ?? frame.lines.find((line) => isFlight(line) && line.to === id));

/** Adds a line to a frame, in place of the same player's earlier one of its sort. */
export function withLine(frames: Frames, at: number, line: DiagramLine): Frames {
  return editFrame(frames, at, (frame) => {
    const replaced = (isFlight(line) ? flightBy : moveBy)(frame, line.from);
    return { ...frame, lines: [...frame.lines.filter((other) => other !== replaced), line] };
  });
}

/** Turns a finger's stroke into an action, in this frame or, if it must come after one of them, in the next. */
export function drawStroke(frames: Frames, at: number, stroke: Stroke): Drawn {
  const scene = sceneAt(frames, at);
  const actor = markerIn(scene.frame, stroke.actor);
  if (!actor || straightPath(stroke.points).length < SHORTEST_STROKE) return { refusal: 'tooShort' };

  const fromOldStart = !stroke.carriesOn && !!moveBy(scene.frame, actor.id);
  const busy = isBusy(scene.frame, actor.id);
  const hasBall = holderIn(busy && !fromOldStart ? scene.next : scene.frame) === actor.id;
  const line = readStroke(scene, stroke, actor, hasBall);
  if (!line) return { refusal: 'noReceiver' };

  const redraws = fromOldStart && !isFlight(line);
  if (redraws || !(busy || waitsForOthers(frames, at, line))) return { frames: withLine(frames, at, line), at, line };

  const later = at + 1;
  const next = frames[later]!;
  const fits = later < frameCount(frames) && !isBusy(next, actor.id) && !(isFlight(line) && next.lines.some(isFlight));
  if (!fits && !hasRoomForFrame(frames)) return { refusal: 'tooManyFrames' };
  return { frames: withLine(fits ? frames : addFrame(frames, at), later, line), at: later, line };
}
