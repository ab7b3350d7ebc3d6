import type { FieldProblems } from '@hoops/core/api/errors.ts';
import {
  isTombstone,
  type Change,
  type RecordKind,
  type SyncedRecord,
  type Tombstone,
} from '@hoops/core/sync/records.ts';
import { emitter } from '@/observable';
import type { Database } from './database';
import { oneAtATime } from './oneAtATime';

export interface Refusal {
  code: string;
  fields?: FieldProblems;
}

/** A change that the server has not accepted yet. */
export interface PendingEdit extends Change {
  path: string;
  /** Its place in the upload order, kept through later edits, so that a season still goes before its games. */
  order: number;
  refusal?: Refusal;
}

/** The server's copy stays beside an edit, so a pull never overwrites the edit and discarding it restores the copy. */
interface Entry {
  kind: string;
  id: string;
  synced: SyncedRecord | null;
  pending: PendingEdit | null;
}

export type Unstamped<Value extends SyncedRecord> = Omit<Value, 'updatedAt'> & { id: string; updatedAt?: string };

/** One account's own records: held in memory for screens to read at once, and written through to SQLite. */
export class RecordStore {
  private readonly kinds = new Map<string, Map<string, Entry>>();
  private readonly lists = new Map<string, SyncedRecord[]>();
  private readonly waiting = new Set<PendingEdit>();
  private readonly unwritten = new Map<string, Entry>();
  private waitingList: PendingEdit[] | undefined;
  private readonly changed = emitter();
  readonly subscribe = this.changed.subscribe;

  private constructor(
    private readonly database: Database,
    private readonly account: string,
    private readonly now: () => number,
  ) {}

  static async open(database: Database, account: string, now: () => number): Promise<RecordStore> {
    const store = new RecordStore(database, account, now);
    // One string crosses from SQLite far faster than thousands of rows. In the index's order, which is that of
    // random ids, nearly every record would read its page anew.
    const [all] = await database.read<{ json: string | null }>(
      `SELECT group_concat('{"kind":' || json_quote(kind) || ',"id":' || json_quote(id)
         || ',"synced":' || ifnull(synced, 'null') || ',"pending":' || ifnull(pending, 'null') || '}') AS json
       FROM records NOT INDEXED WHERE account = ?`,
      account,
    );
    for (const entry of JSON.parse(`[${all?.json ?? ''}]`) as Entry[]) store.remember(entry);
    return store;
  }

  /** In no particular order. The same array comes back until a record of the kind changes. */
  list<Value extends SyncedRecord>({ name }: RecordKind<Value>): Value[] {
    let records = this.lists.get(name);
    if (!records) {
      records = [...(this.kinds.get(name)?.keys() ?? [])].flatMap((id) => this.visible(name, id) ?? []);
      this.lists.set(name, records);
    }
    return records as Value[];
  }

  get<Value extends SyncedRecord>({ name }: RecordKind<Value>, id: string): Value | undefined {
    return this.visible(name, id) as Value | undefined;
  }

  /** The phone's newest word on a record, its deletion included. */
  latest(kind: string, id: string): SyncedRecord | undefined {
    const { pending, synced } = this.entry(kind, id);
    return pending?.record ?? synced ?? undefined;
  }

  pendingEdit(kind: string, id: string): PendingEdit | null {
    return this.entry(kind, id).pending;
  }

  /** In upload order. */
  pendingEdits(): PendingEdit[] {
    return (this.waitingList ??= [...this.waiting].sort((a, b) => a.order - b.order));
  }

  save<Value extends SyncedRecord>(kind: RecordKind<Value>, value: Unstamped<Value>): Promise<void> {
    const entry = this.entry(kind.name, value.id);
    // An edit always outranks the version it was made from, even on a phone whose clock is behind.
    const bases = [value.updatedAt, this.latest(kind.name, value.id)?.updatedAt];
    const stamp = Math.max(this.now(), ...bases.map((base) => (base ? Date.parse(base) + 1 : 0)));
    const pending: PendingEdit = {
      kind: kind.name,
      record: { ...value, updatedAt: new Date(stamp).toISOString() },
      path: kind.path(value.id),
      order: entry.pending?.order ?? (this.pendingEdits().at(-1)?.order ?? 0) + 1,
    };
    return this.commit([{ ...entry, pending }]);
  }

  remove({ name, path }: RecordKind<SyncedRecord>, id: string): Promise<void> {
    return this.save<Tombstone>({ name, path }, { id, deleted: true });
  }

  /** Takes the server's copies. `accepted` stops being pending, unless the record was edited again meanwhile. */
  receive(changes: Change[], accepted?: PendingEdit): Promise<void> {
    const entries = changes.map(({ kind, record }) => ({ ...this.entry(kind, record.id), synced: record }));
    entries.forEach((entry) => this.remember(entry));
    return this.commit([...entries, ...(accepted ? this.replacing(accepted, null) : [])]);
  }

  /** With a refusal the edit waits for the user; without one it is uploaded again. */
  setRefusal(edit: PendingEdit, refusal: Refusal | undefined): Promise<void> {
    return this.commit(this.replacing(edit, { ...edit, refusal }));
  }

  discard(edit: PendingEdit): Promise<void> {
    return this.commit(this.replacing(edit, null));
  }

  private replacing(edit: PendingEdit, pending: PendingEdit | null): Entry[] {
    const entry = this.entry(edit.kind, edit.record.id);
    return entry.pending === edit ? [{ ...entry, pending }] : [];
  }

  private visible(kind: string, id: string): SyncedRecord | undefined {
    const record = this.latest(kind, id);
    return record && !isTombstone(record) ? record : undefined;
  }

  private entry(kind: string, id: string): Entry {
    return this.kinds.get(kind)?.get(id) ?? { kind, id, synced: null, pending: null };
  }

  private remember(entry: Entry): void {
    const before = this.entry(entry.kind, entry.id).pending;
    if (before !== entry.pending) {
      if (before) this.waiting.delete(before);
      if (entry.pending) this.waiting.add(entry.pending);
      this.waitingList = undefined;
    }
    const ofKind = this.kinds.get(entry.kind) ?? new Map<string, Entry>();
    this.kinds.set(entry.kind, ofKind.set(entry.id, entry));
    this.lists.delete(entry.kind);
  }

  private async commit(entries: Entry[]): Promise<void> {
    if (entries.length === 0) return;
    for (const entry of entries) {
      this.remember(entry);
      this.unwritten.set(`${entry.kind}/${entry.id}`, entry);
    }
    this.changed.emit();
    await this.flush();
  }

  /** Edits made together go in one statement, so a kill leaves all or none. A failed one goes with the next. */
  private readonly flush = oneAtATime(async () => {
    const batch = new Map(this.unwritten);
    await this.database.write(
      `INSERT OR REPLACE INTO records
       SELECT ?, value ->> 'kind', value ->> 'id', value ->> 'synced', value ->> 'pending' FROM json_each(?)`,
      this.account,
      JSON.stringify([...batch.values()]),
    );
    for (const [key, entry] of batch) if (this.unwritten.get(key) === entry) this.unwritten.delete(key);
  });
}
