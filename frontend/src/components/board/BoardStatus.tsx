import { pageOf, type Board } from '@hoops/core/board/board.ts';
import { MAX_PLAY_FRAMES } from '@hoops/core/board/play.ts';
import { firstProblem, lineProblems } from '@hoops/core/board/problems.ts';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import { Txt, type Tone } from '../ui/Txt';

function useStatus(board: Board): [text: string, tone: Tone] {
  const t = useStrings(boardStrings);
  const words = useFrameWords();
  const { frames, at } = pageOf(board);
  const { remark, drew, selected = -1, tool } = board;
  const frame = frames[at]!;
  const marked = firstProblem(frames);
  if (remark) return [t(`remark.${remark}`, { most: MAX_PLAY_FRAMES }), 'amberText'];

  const line = frame.lines[selected];
  if (line) {
    const [action, problem] = [words.action(frame, line), lineProblems(frames, at)[selected]];
    return problem ? [t(`problem.${problem}`, { action }), 'redText'] : [t('hint.selected', { action }), 'text'];
  }
  if (marked) {
    const action = t(`problem.${marked.problem}`, { action: words.action(frames[marked.at]!, marked.line) });
    return [t('drew', { frame: marked.at + 1, action }), 'redText'];
  }
  return drew
    ? [t('drew', { frame: at + 1, action: words.action(frame, drew) }), 'text']
    : [t(`hint.${tool}`), 'muted'];
}

/** One line on what the last stroke became, what is marked, or what the tool does. */
export function BoardStatus({ board }: { board: Board }): ReactElement {
  const [text, tone] = useStatus(board);
  useEffect(() => {
    if (tone !== 'muted') AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
  return (
    <View role="status" style={styles.line}>
      <Txt kind="tab" tone={tone} centered numberOfLines={2} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines fit, so a longer text never resizes the court under a finger.
  line: { height: 30, justifyContent: 'center', marginBottom: -4 },
  text: { fontSize: 12, lineHeight: 14 },
});
