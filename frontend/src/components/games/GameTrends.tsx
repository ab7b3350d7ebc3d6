import { runningAverages } from '@hoops/core/games/averages.ts';
import { isRate, type Season, type Game, type Target } from '@hoops/core/games/game.ts';
import { gamesOfSeason } from '@hoops/core/games/seasons.ts';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useAverageText } from '@/hooks/games/useAverageText';
import { useGameLog } from '@/hooks/games/useGameLog';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';
import { TimeChart } from '../charts/TimeChart';
import { Card, Section } from '../ui/Card';
import { Segmented } from '../ui/Choice';
import { ListRow } from '../ui/ListRow';
import { Txt } from '../ui/Txt';

/** The averages that training should move. */
const TRENDS = ['p2', 'p3', 'ft', 'apg'] as const satisfies Target[];

function SeasonTrend({ season, games }: { season: Season; games: Game[] }): ReactElement {
  const t = useStrings(gameStrings);
  const text = useAverageText();
  const [shown, setShown] = useState<(typeof TRENDS)[number]>('p2');
  const running = useMemo(() => runningAverages(games), [games]);
  const points = running.flatMap(({ date, [shown]: value }) => (value === null ? [] : { date, value }));
  const goal = season.targets[shown];
  return (
    <Card>
      <Segmented
        label={t('averages')}
        options={TRENDS.map((value) => ({ value, label: t(`name.${value}`), short: t(`short.${value}`) }))}
        value={shown}
        onChange={setShown}
      />
      {points.length > 1 ? (
        <TimeChart
          key={shown}
          points={points}
          label={t(`name.${shown}`)}
          formatValue={text}
          bounds={isRate(shown) ? [0, 100] : undefined}
          reference={goal === undefined ? undefined : { value: goal, label: t('target', { value: text(goal) }) }}
        />
      ) : (
        <Txt kind="figure">{text(points[0]?.value ?? null)}</Txt>
      )}
      <Txt kind="caption">{t(points.length > 1 ? 'trendOf' : 'noTrend')}</Txt>
    </Card>
  );
}

export function GameTrends(): ReactElement {
  const t = useStrings(gameStrings);
  const navigation = useNavigation();
  const { season, games: all } = useGameLog().data ?? {};
  const games = useMemo(() => gamesOfSeason(all ?? [], season?.id), [all, season?.id]);
  return (
    <Section title={[t('trends'), season?.name].filter(Boolean).join(' · ')}>
      {season && games.length > 0 ? (
        <SeasonTrend season={season} games={games} />
      ) : (
        <ListRow
          icon="basketball-outline"
          title={t('addGame')}
          caption={t('noGamesYet')}
          onPress={() => navigation.navigate('GameForm')}
        />
      )}
    </Section>
  );
}
