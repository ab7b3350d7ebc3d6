import { pageOf, showFrame, type Board } from '@hoops/core/board/board.ts';
import { frameCount } from '@hoops/core/board/frames.ts';
import range from 'lodash/range.js';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChangeBoard } from '@/hooks/plays/useBoard';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import { TOUCH } from '@/theme/layout';
import { themedStyles } from '@/theme/usePalette';
import { Column } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { FrameActions } from './FrameDetails';

/** What the open frame needs for its note and a row of actions. */
export const SCRIPT_ROOM = 96;

/** The play in words: the open frame, and as many of its neighbours as fit into `height`. */
export const PlayScript = memo(function PlayScript({
  board,
  change,
  height,
}: {
  board: Board;
  change: ChangeBoard;
  height: number;
}): ReactElement {
  const t = useStrings(boardStrings);
  const styles = useStyles();
  const words = useFrameWords();
  const { frames, at } = pageOf(board);
  const rows = Math.min(frameCount(frames), 1 + Math.floor((height - SCRIPT_ROOM) / TOUCH));
  const first = Math.min(Math.max(0, at - Math.floor(rows / 2)), frameCount(frames) - rows);
  const note = words.note(frames[at]!);

  const number = (index: number): ReactElement => (
    <View style={[styles.disc, index === at && styles.openDisc]}>
      <Txt kind="label" tone={index === at ? 'onBlue' : 'muted'} allowFontScaling={false}>
        {index + 1}
      </Txt>
    </View>
  );

  return (
    <ScrollView style={styles.card} contentContainerStyle={styles.content}>
      {range(first, first + rows).map((index) => {
        const caption = words.caption(frames[index]!) || t('emptyFrame');
        return index === at ? (
          <View key={index} style={[styles.row, styles.openRow]}>
            {number(index)}
            <Column grow gap={6}>
              {!!note && <Txt kind="strong">{note}</Txt>}
              <FrameActions board={board} change={change} />
            </Column>
          </View>
        ) : (
          <Tap
            key={index}
            label={t('drew', { frame: index + 1, action: caption })}
            onPress={() => change((now) => showFrame(now, index))}
            style={styles.row}
          >
            {number(index)}
            <Txt tone="muted" numberOfLines={1} style={styles.caption}>
              {caption}
            </Txt>
          </Tap>
        );
      })}
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: 18, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  content: { paddingHorizontal: 12, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  openRow: { paddingVertical: 6, alignItems: 'flex-start' },
  caption: { flex: 1 },
  disc: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  openDisc: { backgroundColor: colors.blue },
}));
