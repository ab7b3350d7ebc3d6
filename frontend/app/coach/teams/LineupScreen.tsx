import type { Size } from '@hoops/core/lineup/layout.ts';
import { EMPTY_LINEUP } from '@hoops/core/lineup/lineup.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Board } from '@/components/lineup/Board';
import { ShareSheet } from '@/components/lineup/ShareSheet';
import { SuggestSheet } from '@/components/lineup/SuggestSheet';
import { Roster } from '@/components/teams/Roster';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Stack';
import { useLineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useSaveState } from '@/hooks/lineup/useSaveState';
import { useCoachedTeam } from '@/hooks/teams/useTeams';
import { useRefetching } from '@/hooks/useRefetching';
import { commonStrings } from '@/i18n/common';
import { lineupStrings } from '@/i18n/lineup';
import { useStrings } from '@/i18n/strings';
import type { ScreenProps } from '../../navigation/screenTable';

function LineupPage({ team }: { team: CoachedTeam }): ReactElement {
  const t = useStrings(lineupStrings);
  const common = useStrings(commonStrings);
  const { canUndo, ...editor } = useLineupEditor(team);
  const saveState = useSaveState(team.id);
  const [size, setSize] = useState<Size>();
  const [sheet, setSheet] = useState<'suggest' | 'share'>();
  const { lineup, selected, actions } = editor;
  const { roster, level, name } = team;
  const isEmpty = !lineup.some(Boolean);
  const starterInHand = selected && 'entryId' in selected && lineup.includes(selected.entryId) && selected.entryId;
  const closeSheet = useCallback(() => setSheet(undefined), []);
  const sheetProps = { roster, lineup, onClose: closeSheet };

  return (
    <Page
      wide
      scroll={false}
      title={t('title')}
      subtitle={`${t(saveState)} · ${name}`}
      actions={
        <IconButton icon="share-outline" label={t('shareImage')} disabled={isEmpty} onPress={() => setSheet('share')} />
      }
    >
      <GestureHandlerRootView style={styles.stage}>
        <View
          testID="lineup-board"
          style={styles.fill}
          // A screen that is covered measures as nothing.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        >
          {size && <Board {...editor} roster={roster} level={level} width={size.width} height={size.height} />}
        </View>
      </GestureHandlerRootView>
      <Row gap={8} style={styles.tools}>
        <IconButton icon="arrow-undo" size={48} label={common('undo')} disabled={!canUndo} onPress={actions.undo} />
        <IconButton
          icon="trash-outline"
          size={48}
          label={t('clear')}
          disabled={isEmpty}
          onPress={() => actions.replace(EMPTY_LINEUP)}
        />
        {starterInHand ? (
          <Button
            compact
            look="amber"
            icon="arrow-down"
            label={t('toBench')}
            style={styles.main}
            onPress={() => actions.move(starterInHand, 'bench')}
          />
        ) : (
          <Button
            compact
            icon="sparkles"
            label={t('suggest')}
            style={styles.main}
            onPress={() => setSheet('suggest')}
          />
        )}
      </Row>
      <SuggestSheet {...sheetProps} level={level} visible={sheet === 'suggest'} onUse={actions.replace} />
      <ShareSheet {...sheetProps} name={name} visible={sheet === 'share'} />
    </Page>
  );
}

export function LineupScreen({ route }: ScreenProps<'Lineup'>): ReactElement {
  const t = useStrings(lineupStrings);
  const read = useCoachedTeam(route.params.teamId);
  const team = read.data;
  useRefetching(read.refetch);

  if (team?.roster.length) return <LineupPage team={team} />;
  return (
    <Page title={t('title')}>
      <Loaded read={read}>{(empty) => <Roster team={empty} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingHorizontal: 12 },
  fill: { flex: 1 },
  tools: { width: '100%', maxWidth: 480, alignSelf: 'flex-end', paddingHorizontal: 12, paddingVertical: 8 },
  main: { flex: 1, minHeight: 48 },
});
