import { keepToRoster, lineups, sameLineup, type Lineup } from '@hoops/core/lineup/lineup.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { toast } from '@/context/overlays';
import { lineupStrings } from '@/i18n/lineup';
import { translate } from '@/i18n/strings';
import { TEAMS_PATH } from '../teams/useTeams';
import { usePendingEdit, useRecord, useRecordWriter } from '../useRecords';
import { reportingFailure, useWorkspace } from '../useWorkspace';

/** The server refuses a lineup made offline if a starter has left since. The other four should still stand. */
function useMending({ id, name, roster, lineupUpdatedAt }: CoachedTeam): void {
  const { records } = useWorkspace();
  const queries = useQueryClient();
  const edit = usePendingEdit(lineups, id);
  useEffect(() => {
    const refused = records.get(lineups, id);
    // Two screens may be watching, and the first has then dealt with it.
    if (!refused || edit?.refusal?.code !== 'notOnRoster' || edit !== records.pendingEdit(lineups.name, id)) return;
    const lineup = keepToRoster(refused.lineup, roster);
    if (lineupUpdatedAt > refused.updatedAt) {
      void reportingFailure(records.discard(edit));
    } else if (sameLineup(lineup, refused.lineup)) {
      void queries.invalidateQueries({ queryKey: [TEAMS_PATH] });
    } else {
      void reportingFailure(records.save(lineups, { ...refused, lineup }));
      toast(translate(lineupStrings, 'mended', { team: name }));
    }
  }, [edit, id, name, roster, lineupUpdatedAt, records, queries]);
}

/** The later of this phone's edit and the server's lineup, without anyone who has left. A change saves by itself. */
export function useLineup(team: CoachedTeam): [Lineup, (lineup: Lineup) => void] {
  const { id, roster, lineupUpdatedAt } = team;
  const own = useRecord(lineups, id);
  const { save } = useRecordWriter(lineups);
  useMending(team);
  const latest = own && own.updatedAt > lineupUpdatedAt ? own.lineup : team.lineup;
  // The server's echo of an edit is another array with the same five, and should not render the court again.
  const spelled = JSON.stringify(keepToRoster(latest, roster));
  const lineup = useMemo(() => JSON.parse(spelled) as Lineup, [spelled]);
  return [lineup, (next) => void save({ id, lineup: next, updatedAt: lineupUpdatedAt })];
}
