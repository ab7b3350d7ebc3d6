import { observable, type Subscribable } from '@/observable';

const TOLERANCE_MS = 2000;

/** The server's time, as near as the phone knows it. Edits carry it, so a wrong phone clock neither wins nor loses. */
export interface Clock extends Subscribable {
  now: () => number;
  /** Call it just before asking the server, and give the function that it returns the server's time. */
  compare: () => (serverTime: string) => void;
}

export function createClock(phoneNow: () => number = () => Date.now()): Clock {
  const offset = observable(0);
  return {
    subscribe: offset.subscribe,
    now: () => phoneNow() + offset.get(),
    compare: () => {
      const sentAt = phoneNow();
      return (serverTime) => {
        const roundTrip = phoneNow() - sentAt;
        const measured = Math.round(Date.parse(serverTime) - sentAt - roundTrip / 2);
        if (Math.abs(measured - offset.get()) > TOLERANCE_MS + roundTrip) offset.set(measured);
      };
    },
  };
}
