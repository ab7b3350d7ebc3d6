import type { Season } from '@hoops/core/games/game.ts';
import { newestSeasonsFirst } from '@hoops/core/games/seasons.ts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GameLog } from '@/hooks/games/useGameLog';
import { useFormat } from '@/i18n/format';
import { gameStrings } from '@/i18n/games';
import { useStrings } from '@/i18n/strings';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

/** The season on show. A tap lists all of them, to choose, edit or add one. */
export function SeasonPicker({
  log,
  season,
  summary,
}: {
  log: GameLog;
  season: Season;
  summary: string;
}): ReactElement {
  const t = useStrings(gameStrings);
  const format = useFormat();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);

  const datesOf = ({ startDate, endDate }: Season): string =>
    endDate
      ? `${format.date(startDate, 'dated')} – ${format.date(endDate, 'dated')}`
      : t('since', { date: format.date(startDate, 'dated') });

  function choose(seasonId: string): void {
    setOpen(false);
    log.chooseSeason(seasonId);
  }

  function edit(seasonId?: string): void {
    setOpen(false);
    navigation.navigate('SeasonForm', { seasonId, teamId: log.teamId });
  }

  return (
    <>
      <Tap label={t('chooseSeason', { name: season.name, summary })} onPress={() => setOpen(true)}>
        <Card look="hero">
          <Row>
            <Column grow gap={2}>
              <Txt kind="label" tone="onBlueMuted">
                {t('season')}
              </Txt>
              <Txt kind="sheetTitle" tone="onBlue" numberOfLines={2}>
                {season.name}
              </Txt>
              <Txt tone="onBlueMuted">{summary}</Txt>
            </Column>
            <Icon name="chevron-down" tone="onBlue" />
          </Row>
        </Card>
      </Tap>
      <Sheet
        visible={open}
        title={t('seasons')}
        onClose={() => setOpen(false)}
        footer={<Button icon="add" label={t('newSeason')} onPress={() => edit()} />}
      >
        <Column gap={0} style={styles.rows}>
          {newestSeasonsFirst(log.seasons).map((it) => (
            <ListRow
              key={it.id}
              icon={it.id === season.id ? 'checkmark' : 'calendar-outline'}
              accent={it.id === season.id ? 'green' : 'blue'}
              title={it.name}
              caption={datesOf(it)}
              onPress={() => choose(it.id)}
              action={
                <IconButton icon="pencil" label={t('editNamed', { name: it.name })} onPress={() => edit(it.id)} />
              }
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

// The rows bring their own padding, which the sheet's would double.
const styles = StyleSheet.create({ rows: { marginLeft: -14, marginRight: -15 } });
