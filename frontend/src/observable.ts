export interface Subscribable {
  subscribe: (listener: () => void) => () => void;
}

export interface Observable<Value> extends Subscribable {
  get: () => Value;
  set: (value: Value) => void;
}

export function emitter(): Subscribable & { emit: () => void } {
  const listeners = new Set<() => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}

/** A value that lives outside React. Components read it with `useObserved`. */
export function observable<Value>(initial: Value): Observable<Value> {
  const { subscribe, emit } = emitter();
  let current = initial;
  return {
    subscribe,
    get: () => current,
    set: (value) => {
      if (value === current) return;
      current = value;
      emit();
    },
  };
}
