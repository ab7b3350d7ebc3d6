import type { PlayerReport } from '@hoops/core/coaching/report.ts';
import { averagesOf } from '@hoops/core/games/averages.ts';
import { currentSeason, gamesOfSeason, newestSeasonsFirst } from '@hoops/core/games/seasons.ts';
import { useState, type ReactElement } from 'react';
import { coachingStrings } from '@/i18n/coaching';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';
import { GameRow } from '../games/GameRow';
import { SeasonAverages } from '../games/SeasonAverages';
import { Section } from '../ui/Card';
import { ChipChoice } from '../ui/Choice';
import { EmptyState } from '../ui/Notice';
import { ShowMore } from '../ui/ShowMore';
import { Panes } from '../ui/Stack';

export function ReportGames({ name, report }: { name: string; report: PlayerReport }): ReactElement {
  const t = useStrings(coachingStrings);
  const game = useStrings(gameStrings);
  const [chosenId, choose] = useState<string>();
  const season = report.seasons.find(({ id }) => id === chosenId) ?? currentSeason(report.seasons, report.today);
  if (!season || report.games.length === 0)
    return <EmptyState icon="basketball-outline" message={t('noGames', { name })} />;
  const games = gamesOfSeason(report.games, season.id);
  const options = newestSeasonsFirst(report.seasons).map((each) => ({ value: each.id, label: each.name }));
  return (
    <>
      {options.length > 1 && (
        <ChipChoice label={game('season')} options={options} value={season.id} onChange={choose} />
      )}
      <Panes>
        <Section title={`${game('averages')} · ${season.name}`}>
          <SeasonAverages averages={averagesOf(games)} targets={season.targets} />
        </Section>
        <Section title={game('games', { count: games.length })}>
          <ShowMore key={season.id} items={games} step={10}>
            {(played) => <GameRow key={played.id} game={played} />}
          </ShowMore>
        </Section>
      </Panes>
    </>
  );
}
