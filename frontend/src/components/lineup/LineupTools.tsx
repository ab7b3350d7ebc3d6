import { EMPTY_LINEUP } from '@hoops/core/lineup/lineup.ts';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { LineupActions } from '@/hooks/lineup/useLineupEditor';
import { commonStrings } from '@/i18n/common';
import { lineupStrings } from '@/i18n/lineup';
import { useStrings } from '@/i18n/strings';
import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';

interface LineupToolsProps {
  actions: LineupActions;
  canUndo: boolean;
  isEmpty: boolean;
  starterInHand: string | undefined;
  onSuggest: () => void;
}

/** The buttons under the bench. Most drops change none of them. */
export const LineupTools = memo(function LineupTools({
  actions,
  canUndo,
  isEmpty,
  starterInHand,
  onSuggest,
}: LineupToolsProps) {
  const t = useStrings(lineupStrings);
  const common = useStrings(commonStrings);
  return (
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
        <Button compact icon="sparkles" label={t('suggest')} style={styles.main} onPress={onSuggest} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  tools: { width: '100%', maxWidth: 480, alignSelf: 'flex-end', paddingHorizontal: 12, paddingVertical: 8 },
  main: { flex: 1, minHeight: 48 },
});
