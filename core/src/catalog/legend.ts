import type { DiagramFrame } from '../court/diagram.ts';
import { spot } from '../court/spots.ts';
import type { CourtView } from '../court/view.ts';
import * as court from './authoring/index.ts';
import type { CourtSetUp } from './authoring/onCourt.ts';
import type { Beats } from './authoring/scene.ts';

/** Every example lasts this long, so that one clock can drive them all. */
export const LEGEND_MS = 1800;

export interface LegendEntry {
  frames: DiagramFrame[];
  view: CourtView;
}

const { near } = court;
const [START, FINISH] = [near('rim', { left: 4.2 }), spot('rim')];
const MIDDLE = court.between(START, FINISH);
const STRIP: CourtView = { x: MIDDLE.x - 3.3, y: MIDDLE.y - 1.8, width: 6.6, height: 3.6, radius: 0.58, bare: true };

function lasting(frames: DiagramFrame[]): DiagramFrame[] {
  return frames.map((frame) => ({ ...frame, t: Math.round((frame.t / frames.at(-1)!.t) * LEGEND_MS) }));
}

function example(setUp: CourtSetUp, beats: Beats, view = STRIP): LegendEntry {
  return { frames: lasting(court.onCourt(setUp, [court.step('', '', beats)])), view };
}

function closeExample(setUp: Parameters<typeof court.closeUp>[0], beats: Beats, up: number): LegendEntry {
  const view = {
    x: MIDDLE.x - 1.1,
    y: MIDDLE.y - 0.6 - up,
    width: 2.2,
    height: 1.2,
    radius: 0.13,
    bare: true,
    closeUp: true,
  };
  return { frames: lasting(court.closeUp({ ...setUp, at: MIDDLE }, [court.step('', '', beats)])), view };
}

const alone = { players: { O1: START } };
const withBall = { ...alone, balls: ['O1' as const] };
const withPartner = { players: { O1: START, O2: FINISH }, balls: ['O1' as const] };

/** Each symbol of the notation as a small diagram of its own. */
export const LEGEND = {
  players: example({ ...withBall, players: { O1: START, X1: FINISH } }, court.slide('X1', MIDDLE)),
  cut: example(alone, court.cut('O1', FINISH, { via: [near(MIDDLE, { up: 0.7 })] })),
  dribble: example(withBall, court.dribble('O1', FINISH)),
  pass: example(withPartner, court.pass('O1', 'O2')),
  screen: example(
    { players: { O1: START, X2: near(FINISH, { right: 0.3 }) } },
    court.screen('O1', near(FINISH, { left: 1 })),
  ),
  shot: example(withBall, court.shoot('O1'), { ...STRIP, bare: false }),
  handoff: example(
    { ...withPartner, players: { O1: near(MIDDLE, { left: 1.1 }), O2: near(MIDDLE, { right: 1.1 }) } },
    court.handoff('O1', 'O2'),
  ),
  bouncePass: example(withPartner, court.pass('O1', 'O2', { style: 'bounce' })),
  lob: example(withPartner, court.pass('O1', 'O2', { style: 'lob' })),
  sprint: example(alone, court.sprint('O1', FINISH)),
  slide: example(alone, court.slide('O1', FINISH)),
  backpedal: example(alone, court.backpedal('O1', FINISH)),
  jump: example(alone, [court.jump('O1'), court.jump('O1', { to: FINISH, times: 2 })]),
  turn: example({ ...withBall, players: { O1: MIDDLE } }, court.turn('O1')),
  crouch: example({ players: { O1: near(MIDDLE, { up: 0.4 }) } }, court.crouch('O1')),
  props: example(
    {
      ...alone,
      cones: [near(MIDDLE, { down: 0.4 })],
      tapes: [[near(FINISH, { up: 1.3 }), near(FINISH, { down: 1.3 })]],
    },
    court.cut('O1', FINISH, { via: [near(MIDDLE, { up: 0.8 })] }),
  ),
  feet: closeExample(
    { feet: court.stance({ left: 0.5 }) },
    [court.plant('right', { right: 0.6 }), court.lift('left', { right: 0.25 })],
    0,
  ),
  hands: closeExample(
    { balls: [{ at: 'frontRight', hand: 'right' }] },
    [court.bounce(), court.bounce('frontLeft', { hand: 'left', floor: { up: 0.56 } })],
    0.24,
  ),
} satisfies Record<string, LegendEntry>;

export type LegendSymbol = keyof typeof LEGEND;
