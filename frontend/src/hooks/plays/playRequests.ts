import type { List } from '@hoops/core/api/list.ts';
import { withTiming } from '@hoops/core/board/carry.ts';
import { playDamage, type Play } from '@hoops/core/board/play.ts';
import type { Draft, PlaybookEntry, PlayContent } from '@hoops/core/board/playbook.ts';
import isEqual from 'lodash/isEqual.js';
import { ApiFailure, isRefusal } from '@/api/failure';
import { client, requireConnection, server } from '@/api/server';
import { toast } from '@/context/overlays';
import { playStrings } from '@/i18n/plays';
import { translate } from '@/i18n/strings';
import { draftKey, dropDraft, keepDraft, WAITING_KEY } from '@/offline/playDrafts';
import type { Workspace } from '@/offline/workspace';
import { serverNow } from '../useNow';
import { serverRead } from '../useServerRead';
import { reportingFailure } from '../useWorkspace';
import { teamPlaysPath } from './useTeamPlays';

type PlayKey = Pick<Play, 'id' | 'teamId'>;

/** As the server stores it. */
const contentOf = ({ name, frames }: PlayContent): PlayContent => ({ name, frames: withTiming(frames) });

export const draftOf = ({ values }: Workspace, id: string): Draft | undefined => values.get<Draft>(draftKey(id));

function amendDraft(workspace: Workspace, id: string, changes: Partial<Draft>): void {
  const draft = draftOf(workspace, id);
  if (draft) void reportingFailure(keepDraft(workspace.values, { ...draft, ...changes }));
}

/** A draft remembers the version that it began from, however the saved play moves on. */
export function writeDraft(workspace: Workspace, { id, teamId, name, frames, saved }: PlaybookEntry): Draft {
  const begun = draftOf(workspace, id) ?? { baseUpdatedAt: saved?.updatedAt };
  const draft = { ...begun, id, teamId, name, frames, editedAt: new Date(serverNow()).toISOString() };
  void reportingFailure(keepDraft(workspace.values, draft));
  return draft;
}

export const discardDraft = ({ values }: Workspace, play: PlayKey): void =>
  void reportingFailure(dropDraft(values, play));

/** Puts the server's answer into the team's list at once. Without `play`, it takes the play out. */
async function showInList({ queries }: Workspace, { id, teamId }: PlayKey, play?: Play): Promise<void> {
  const list = serverRead<List<Play>>(teamPlaysPath(teamId));
  const { queryKey } = list;
  // An upload in the background may come before the list was opened, and must not stand in for all of it.
  if (!queries.getQueryData(queryKey)) await queries.prefetchQuery(list);
  await queries.cancelQueries({ queryKey });
  queries.setQueryData<List<Play>>(queryKey, (known) => ({
    items: [...(play ? [play] : []), ...(known?.items ?? []).filter((other) => other.id !== id)],
  }));
}

function unlessGone(error: unknown): undefined {
  if (!isRefusal(error, 404)) throw error;
  return undefined;
}

/** If the reply to the last save was lost, the server may hold that save. It is then this edit's base, not a rival. */
async function baseOf({ accountId }: Workspace, { id, sent, baseUpdatedAt }: Draft): Promise<string | undefined> {
  const current = sent && (await client.request<Play>({ url: `/plays/${id}` }, accountId).catch(unlessGone));
  if (!current) return baseUpdatedAt;
  // A play that was new has no base, so any older time says that the server's version is someone else's.
  return isEqual(contentOf(current), sent) ? current.updatedAt : (baseUpdatedAt ?? new Date(0).toISOString());
}

/** The draft goes only once the server has all of it. */
async function send(workspace: Workspace, draft: Draft, content: PlayContent): Promise<void> {
  const { id, teamId, editedAt: updatedAt } = draft;
  const sent = contentOf(content);
  const baseUpdatedAt = await baseOf(workspace, draft);
  amendDraft(workspace, id, { baseUpdatedAt, sent });

  const data = { teamId, ...sent, updatedAt, baseUpdatedAt };
  const play = await client.request<Play>({ method: 'PUT', url: `/plays/${id}`, data }, workspace.accountId);
  await showInList(workspace, play, play);
  const latest = draftOf(workspace, id);
  if (latest && isEqual(contentOf(latest), sent)) discardDraft(workspace, play);
  else amendDraft(workspace, id, { baseUpdatedAt: play.updatedAt, sent: undefined, waiting: undefined });
}

let lastUpload: Promise<unknown> = Promise.resolve();

/** Two uploads of one play at once would take each other for a rival coach. */
function inTurn(upload: () => Promise<void>): Promise<void> {
  const result = lastUpload.then(upload);
  lastUpload = result.catch(() => undefined);
  return result;
}

const waitingIds = ({ values }: Workspace): string[] => values.get<string[]>(WAITING_KEY) ?? [];

function setWaiting(workspace: Workspace, id: string, waiting: PlayContent | undefined): void {
  amendDraft(workspace, id, { waiting });
  const others = waitingIds(workspace).filter((other) => other !== id);
  void reportingFailure(workspace.values.set(WAITING_KEY, waiting ? [...others, id] : others));
}

/** After any failure but a refusal, the play waits on the phone and uploads by itself. */
export async function uploadPlay(workspace: Workspace, entry: PlaybookEntry): Promise<void> {
  const { id, name, frames } = writeDraft(workspace, entry);
  const content = { name, frames };
  try {
    const damage = playDamage(contentOf(content).frames);
    if (damage) throw new ApiFailure('refused', 400, { code: damage.code, message: damage.code });
    await requireConnection();
    await inTurn(async () => {
      const draft = draftOf(workspace, id);
      if (draft) await send(workspace, draft, content);
    });
  } catch (error) {
    setWaiting(workspace, id, isRefusal(error) ? undefined : content);
    throw error;
  }
}

/** A play that the server refuses is a plain draft again, and saving it by hand explains why. */
export async function uploadWaiting(workspace: Workspace, ids: readonly string[]): Promise<void> {
  for (const id of ids) {
    await inTurn(async () => {
      const draft = draftOf(workspace, id);
      if (draft?.waiting) {
        const { name } = draft.waiting;
        await send(workspace, draft, draft.waiting).catch((error: unknown) => {
          if (!isRefusal(error) || error.status === 429) throw error;
          toast(translate(playStrings, 'stillDraft', { name }), 'problem');
        });
      }
      if (waitingIds(workspace).includes(id)) setWaiting(workspace, id, undefined);
    });
  }
}

export async function setPlayShared(workspace: Workspace, play: PlayKey, shared: boolean): Promise<void> {
  await requireConnection();
  await showInList(workspace, play, await (shared ? server.post : server.delete)<Play>(`/plays/${play.id}/share`));
}

export async function deletePlay(workspace: Workspace, entry: PlaybookEntry): Promise<void> {
  if (entry.saved) {
    await server.delete(`/plays/${entry.id}`).catch(unlessGone);
    await showInList(workspace, entry);
  }
  discardDraft(workspace, entry);
}
