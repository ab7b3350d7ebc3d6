import { EventEmitter } from 'node:events';
import type { LiveEvent } from '@hoops/core/api/events.ts';

export interface Subscriber {
  onEvent: (event: LiveEvent) => void;
  /** Events may have been missed. */
  onGap?: () => void;
}

export interface EventBus {
  /** Call it after the commit, so that whoever hears the event can read the change. It never rejects. */
  publish: (userIds: string[], event: LiveEvent) => Promise<void>;
  /** Returns the way to unsubscribe. */
  subscribe: (userId: string, subscriber: Subscriber) => () => void;
}

const GAP = Symbol('gap');

export function createLocalBus(): EventBus & { announceGap: () => void } {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    async publish(userIds, event) {
      for (const userId of new Set(userIds)) emitter.emit(userId, event);
    },
    subscribe(userId, { onEvent, onGap = () => {} }) {
      emitter.on(userId, onEvent).on(GAP, onGap);
      return () => emitter.off(userId, onEvent).off(GAP, onGap);
    },
    announceGap: () => emitter.emit(GAP),
  };
}
