import { keepToRoster, LINEUPS, type Lineup } from '@hoops/core/lineup/lineup.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useMemo } from 'react';
import { useRecord, useRecordWriter } from '../useRecords';

/** The later of this phone's edit and the server's lineup, without anyone who has left. A change saves by itself. */
export function useLineup(team: CoachedTeam): [Lineup, (lineup: Lineup) => void] {
  const { id, roster, lineupUpdatedAt } = team;
  const own = useRecord(LINEUPS, id);
  const { save } = useRecordWriter(LINEUPS);
  const latest = own && own.updatedAt > lineupUpdatedAt ? own.lineup : team.lineup;
  // The server's echo of an edit is another array with the same five, and should not render the court again.
  const spelled = JSON.stringify(keepToRoster(latest, roster));
  const lineup = useMemo(() => JSON.parse(spelled) as Lineup, [spelled]);
  return [lineup, (next) => void save({ id, lineup: next, updatedAt: lineupUpdatedAt })];
}
