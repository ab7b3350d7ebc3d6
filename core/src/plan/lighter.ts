import { addDays } from '../dates.ts';
import { roundTo } from '../input/number.ts';
import type { Session, SessionItem } from './session.ts';

const WORK_SHARE = 0.7;
const TIME_ALLOWANCE = 1.1;

function isHard(item: SessionItem): boolean {
  return item.jumps > 0 || item.phase === 'conditioning';
}

function cutDown(item: SessionItem): SessionItem {
  if (item.phase === 'warmUp') return item;
  const less = (amount: number): number => Math.ceil(amount * WORK_SHARE);
  const { step: _step, ...lighter } = {
    ...item,
    minutes: less(item.minutes),
    jumps: less(item.jumps),
    targetReps: less(item.targetReps),
  };
  if (item.attempts) lighter.attempts = less(item.attempts);
  if (item.targetSeconds) lighter.targetSeconds = roundTo(item.targetSeconds * TIME_ALLOWANCE, 2);
  return lighter;
}

/** For a tired day: no jumps or conditioning, and less of the rest. A session of nothing else is only cut down. */
export function lighten(session: Session): Session {
  if (session.lighter) return session;
  const easy = session.items.filter((item) => item.phase === 'warmUp' || !isHard(item));
  const items = easy.some(({ phase }) => phase !== 'warmUp') ? easy : session.items;
  return { ...session, lighter: true, items: items.map(cutDown) };
}

/** Sessions can be done on any day, which can put jumps on two days in a row after all. */
export function jumpsTooSoon(session: Session, all: readonly Session[], today: string): boolean {
  const yesterday = addDays(today, -1);
  const jumped = ({ completedOn = '', items }: Session): boolean =>
    completedOn >= yesterday && items.some(({ jumps, outcome }) => jumps > 0 && outcome === 'done');
  return session.items.some(({ jumps }) => jumps > 0) && all.some(jumped);
}
