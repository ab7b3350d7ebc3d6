import { GAMES, SEASONS, TEAM_GAMES, TEAM_SEASONS } from '@hoops/core/games/game.ts';
import type { Game, Season, TeamGameLog } from '@hoops/core/games/game.ts';
import { lastEdits } from '@hoops/core/games/merge.ts';
import { currentSeason } from '@hoops/core/games/seasons.ts';
import type { RecordKind, Tombstone } from '@hoops/core/sync/records.ts';
import { useMemo } from 'react';
import { useDeviceValue } from '../useDeviceValue';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';
import { useServerRead } from '../useServerRead';
import { useWorkspace } from '../useWorkspace';

/** The seasons and games of the player, or of one team. */
export interface GameLog {
  teamId: string | undefined;
  kinds: { seasons: RecordKind<Season>; games: RecordKind<Game> };
  seasons: Season[];
  games: Game[];
  /** The one on show. Undefined only while there is none. */
  season: Season | undefined;
  chooseSeason: (seasonId: string) => void;
}

const OWN_KINDS = { seasons: SEASONS, games: GAMES };
const TEAM_KINDS = { seasons: TEAM_SEASONS, games: TEAM_GAMES };

/** A team's records do not come down by sync, so this phone's edits are laid over the server's list. */
function useMerged<Value extends Season | Game>(
  kind: RecordKind<Value>,
  teamId: string | undefined,
  served: (Value | Tombstone)[] | undefined,
): Value[] {
  const { records } = useWorkspace();
  const stored = useRecords(kind);
  return useMemo(() => {
    if (!served) return stored;
    const editedHere = served.flatMap(
      ({ id }) => (records.latest(kind.name, id) as Value | Tombstone | undefined) ?? [],
    );
    return lastEdits([...served, ...editedHere, ...stored.filter((record) => record.teamId === teamId)]);
  }, [records, kind, teamId, served, stored]);
}

/** For `Loaded`. The player's own log is always there. */
export function useGameLog(teamId?: string): { data: GameLog | undefined; error: unknown; refetch: () => unknown } {
  const read = useServerRead<TeamGameLog>(`/teams/${encodeURIComponent(teamId ?? '')}/games`, { enabled: !!teamId });
  const kinds = teamId ? TEAM_KINDS : OWN_KINDS;
  const seasons = useMerged(kinds.seasons, teamId, read.data?.seasons);
  const games = useMerged(kinds.games, teamId, read.data?.games);
  const [chosenId, chooseSeason] = useDeviceValue<string>(`games.season.${teamId ?? 'own'}`);
  const today = useToday();
  const season = seasons.find(({ id }) => id === chosenId) ?? currentSeason(seasons, today);
  const data = teamId && !read.data ? undefined : { teamId, kinds, seasons, games, season, chooseSeason };
  return { data, error: read.error, refetch: read.refetch };
}
