import type { DiagramLine, MarkerRole } from './diagram.ts';
import { COURT } from './dimensions.ts';
import { isDefender, isFlight, markerIn } from './frames.ts';
import { distance, mix } from './geometry.ts';
import { notate, type Notation, type Pen } from './notation.ts';
import { curvedPath, endOf, straightPath, type Path } from './path.ts';
import type { Timed } from './schedule.ts';
import { targetOf, type Beat, type Timeline } from './timeline.ts';
import { markerRadius, type CourtView } from './view.ts';

/** A line of the document, with the times between which it is drawn. */
export interface Stroke extends Notation {
  line: DiagramLine;
  start: number;
  end: number;
  /** The index of its step in the timeline. */
  step: number;
  /** Whose line it is, and who receives its ball. */
  roles: MarkerRole[];
}

function penFor(line: DiagramLine, byDefender: boolean, view: CourtView): Pen {
  const unit = markerRadius(view);
  const ink = isFlight(line) ? 'ballLine' : byDefender ? 'defence' : 'offenceLine';
  if (view.closeUp) return { unit, ink, startGap: 0.13, endGap: 0.15 };
  const toNobody = isFlight(line) && (typeof line.to !== 'string' || line.kind === 'shot');
  return { unit, ink, startGap: unit * 1.1, endGap: toNobody ? COURT.ringRadius + unit * 0.2 : unit * 1.2 };
}

/** A line that nothing follows, such as a pass by a player without the ball, is still drawn to where it points. */
function timedLine(beat: Beat, line: DiagramLine): Timed {
  const followed = [...beat.moves, ...beat.flights].find((timed) => timed.line === line);
  if (followed && (followed.path.length > 0.01 || isFlight(line))) return followed;
  const path = curvedPath([markerIn(beat.frame, line.from)!, ...(line.via ?? []), targetOf(beat.frame, line)]);
  return { path, start: followed?.start ?? beat.start, end: followed?.end ?? beat.end };
}

/** A jab goes out and comes back. Only the way out is drawn, and past the marker that covers it. */
function drawnPath({ style, via }: DiagramLine, path: Path, { unit }: Pen): Path {
  const [start, out] = [endOf(path), via?.[0]];
  if (style !== 'fake' || !out) return path;
  const reach = (unit * 3.9) / (distance(start, out) || 1);
  return straightPath([start, { x: mix(start.x, out.x, reach), y: mix(start.y, out.y, reach) }]);
}

export function strokesOf({ beats, steps }: Timeline, view: CourtView): Stroke[] {
  let step = 0;
  return beats.flatMap((beat) => {
    if (beat.start >= steps[step]!.end) step += 1;
    return beat.frame.lines.map((line) => {
      const owner = markerIn(beat.frame, line.from)!;
      const receiver = isFlight(line) && typeof line.to === 'string' ? markerIn(beat.frame, line.to) : undefined;
      const { path, start, end } = timedLine(beat, line);
      const pen = penFor(line, isDefender(owner), view);
      const notation = notate(line, drawnPath(line, path, pen), pen);
      return {
        ...notation,
        line,
        start: mix(start, end, notation.from),
        end: mix(start, end, notation.to),
        step,
        roles: receiver ? [owner.role, receiver.role] : [owner.role],
      };
    });
  });
}
