/** Undo is a plain stack of documents, one entry a gesture. */
export interface History<Entry> {
  past: Entry[];
  present: Entry;
  future: Entry[];
}

/** Entries share what they have in common, so this bounds memory only in a session of hours. */
const UNDO_DEPTH = 500;

export function startHistory<Entry>(present: Entry): History<Entry> {
  return { past: [], present, future: [] };
}

export function record<Entry>({ past, present }: History<Entry>, next: Entry): History<Entry> {
  return { past: [...past, present].slice(-UNDO_DEPTH), present: next, future: [] };
}

export function undo<Entry>(history: History<Entry>): History<Entry> {
  const earlier = history.past.at(-1);
  if (earlier === undefined) return history;
  return { past: history.past.slice(0, -1), present: earlier, future: [history.present, ...history.future] };
}

export function redo<Entry>(history: History<Entry>): History<Entry> {
  const [later, ...future] = history.future;
  if (later === undefined) return history;
  return { past: [...history.past, history.present], present: later, future };
}
