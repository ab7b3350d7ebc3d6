import { keepToRoster, LINEUPS, type SavedLineup } from '@hoops/core/lineup/lineup.ts';
import type { Team } from '@hoops/core/teams/team.ts';
import { client } from '@/api/server';
import { toast } from '@/context/overlays';
import { mendingStrings } from '@/i18n/lineupMending';
import { translate } from '@/i18n/strings';
import type { PendingEdit } from './recordStore';
import type { Workspace } from './workspace';

const tried = new WeakSet<PendingEdit>();

async function mend({ accountId, records }: Workspace, edit: PendingEdit): Promise<void> {
  const refused = edit.record as SavedLineup;
  const team = await client.request<Team>({ url: `/teams/${refused.id}` }, accountId);
  if (records.pendingEdit(LINEUPS.name, refused.id) !== edit) return;
  // Saving dates it anew, which must not make it beat a coach who really did edit later.
  if (team.lineupUpdatedAt > refused.updatedAt) return records.discard(edit);
  await records.save(LINEUPS, { ...refused, lineup: keepToRoster(refused.lineup, team.roster) });
  toast(translate(mendingStrings, 'mended', { team: team.name }));
}

/**
 * The server refuses a lineup made offline if a starter has left since. This saves the others, until the returned
 * function is called. Should that fail, the edit stays on the Unsaved screen, and trying it again comes back here.
 */
export function keepLineupsMended(workspace: Workspace): () => void {
  function look(): void {
    for (const edit of workspace.records.pendingEdits()) {
      if (edit.kind !== LINEUPS.name || edit.refusal?.code !== 'notOnRoster' || tried.has(edit)) continue;
      tried.add(edit);
      mend(workspace, edit).catch(() => undefined);
    }
  }
  look();
  return workspace.records.subscribe(look);
}
