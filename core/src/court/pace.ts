import type { DiagramLine, LineKind, LineStyle } from './diagram.ts';

/** Metres a second. */
const SPEED_BY_KIND: Record<LineKind, number> = { cut: 4.6, dribble: 4.2, screen: 4.2, pass: 12, shot: 12, handoff: 5 };
const SPEED_BY_STYLE: Partial<Record<LineStyle, number>> = {
  walk: 2,
  jog: 3.2,
  sprint: 6.8,
  slide: 3,
  backpedal: 3.2,
  bounce: 8,
  lob: 7,
  roll: 4,
  carry: 1.8,
};

const GETTING_GOING_MS = 220;
const JUMP_MS = 620;
const FOOTSTEP_MS = 400;
const ON_THE_SPOT_MS = 700;
const RISE_AND_FALL_MS = 600;
const BOUNCE_MS: Partial<Record<LineStyle, number>> = { low: 340, high: 680 };
const PLAIN_BOUNCE_MS = 520;

function travelMs({ kind, style }: Pick<DiagramLine, 'kind' | 'style'>, metres: number): number {
  const speed = (style && SPEED_BY_STYLE[style]) ?? SPEED_BY_KIND[kind];
  return GETTING_GOING_MS + (metres / speed) * 1000;
}

/** How long a player or a foot takes over a path. Without a line, it moves as in a cut. */
export function moveMs(line: DiagramLine | undefined, metres: number, isFootstep: boolean): number {
  const running = travelMs(line ?? { kind: 'cut' }, metres);
  if (line?.style === 'jump') return Math.max(running, JUMP_MS * (line.times ?? 1));
  if (line?.style === 'high' || line?.style === 'low') return Math.max(running, JUMP_MS * 1.4);
  if (line?.style === 'turn' || line?.style === 'fake') return Math.max(running, ON_THE_SPOT_MS);
  if (isFootstep) return line?.style === 'sprint' ? running : running - GETTING_GOING_MS + FOOTSTEP_MS;
  return metres < 0.05 ? ON_THE_SPOT_MS : running;
}

export function flightMs(line: DiagramLine, metres: number): number {
  if (line.kind === 'dribble') return ((line.style && BOUNCE_MS[line.style]) ?? PLAIN_BOUNCE_MS) + metres * 120;
  const rises = line.kind === 'shot' || line.style === 'lob';
  return travelMs(line, metres) + (rises ? RISE_AND_FALL_MS : 0);
}

/** A ball that nobody has thrown: dropping from the net, or being picked up. */
export const looseBallMs = (metres: number): number => 450 + metres * 130;

/** The share of its way at which a bounce pass hits the floor: two thirds of the way to the receiver or the wall. */
export const bounceShare = ({ off }: Pick<DiagramLine, 'off'>): number => (off ? 0.32 : 0.64);
