import { FAVORITES } from '@hoops/core/catalog/favorite.ts';
import { GAMES, SEASONS, TEAM_GAMES, TEAM_SEASONS } from '@hoops/core/games/game.ts';
import { LINEUPS } from '@hoops/core/lineup/lineup.ts';
import { SESSIONS } from '@hoops/core/plan/session.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import type { NavigationProp } from '@react-navigation/native';

export interface UnsavedRecord {
  id: string;
  teamId?: string;
  name?: string;
  opponent?: string;
}

export interface UnsavedKind {
  label: 'game' | 'season' | 'combine' | 'session' | 'lineup' | 'favorite' | 'setting';
  /** Opens the screen where the record can be corrected. */
  mend?: (navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>, record: UnsavedRecord) => void;
}

const game: UnsavedKind = {
  label: 'game',
  mend: (to, { id, teamId }) => to.navigate('GameForm', { gameId: id, teamId }),
};
const season: UnsavedKind = {
  label: 'season',
  mend: (to, { id, teamId }) => to.navigate('SeasonForm', { seasonId: id, teamId }),
};
const setting: UnsavedKind = { label: 'setting', mend: (to) => to.navigate('Settings') };

const KINDS: Record<string, UnsavedKind> = {
  [GAMES.name]: game,
  [TEAM_GAMES.name]: game,
  [SEASONS.name]: season,
  [TEAM_SEASONS.name]: season,
  [COMBINE_RUNS.name]: { label: 'combine', mend: (to, { id }) => to.navigate('CombineRun', { runId: id }) },
  [SESSIONS.name]: { label: 'session', mend: (to, { id }) => to.navigate('Session', { sessionId: id }) },
  [LINEUPS.name]: { label: 'lineup', mend: (to, { id }) => to.navigate('Lineup', { teamId: id }) },
  [FAVORITES.name]: { label: 'favorite' },
};

export function unsavedKind(name: string): UnsavedKind {
  return KINDS[name] ?? setting;
}
