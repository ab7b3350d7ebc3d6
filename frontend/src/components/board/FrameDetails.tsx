import { editBoard, pageOf, selectLine, type Board } from '@hoops/core/board/board.ts';
import {
  deleteFrame,
  duplicateFrame,
  frameCount,
  hasRoomForFrame,
  moveFrame,
  setNote,
  setPace,
  type Frames,
} from '@hoops/core/board/frames.ts';
import { MAX_FRAME_NOTE } from '@hoops/core/board/play.ts';
import { lineProblems } from '@hoops/core/board/problems.ts';
import { PACES } from '@hoops/core/court/diagram.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChangeBoard } from '@/hooks/plays/useBoard';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import { Button } from '../ui/Button';
import { Chip, Segmented } from '../ui/Choice';
import { Field, Labelled } from '../ui/Field';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface FrameProps {
  board: Board;
  change: ChangeBoard;
  /** After a choice whose result is on the court. */
  onDone?: () => void;
}

/** The frame's lines in words. Each selects its line, which is also the way to one for a screen reader. */
export function FrameActions({ board, change, onDone }: FrameProps): ReactElement {
  const t = useStrings(boardStrings);
  const words = useFrameWords();
  const { frames, at } = pageOf(board);
  const frame = frames[at]!;
  const problems = lineProblems(frames, at);
  if (frame.lines.length === 0) return <Txt kind="caption">{t('noActions')}</Txt>;
  return (
    <Row wrap gap={8}>
      {frame.lines.map((line, index) => (
        <Chip
          key={index}
          label={words.action(frame, line)}
          icon={problems[index] && 'alert-circle'}
          selected={index === board.selected}
          onPress={() => {
            change((now) => selectLine(now, index === now.selected ? undefined : index));
            onDone?.();
          }}
        />
      ))}
    </Row>
  );
}

function NoteField({ board, change }: FrameProps): ReactElement {
  const t = useStrings(boardStrings);
  const { frames, at } = pageOf(board);
  const note = useFrameWords().note(frames[at]!);
  // The play keeps a note without its outer spaces, which the field needs between words.
  const [typed, setTyped] = useState(note);
  return (
    <Field
      multiline
      label={t('note')}
      placeholder={t('notePlaceholder')}
      maxLength={MAX_FRAME_NOTE}
      value={typed.trim() === note ? typed : note}
      onChangeText={(text) => {
        setTyped(text);
        change((now) => editBoard(now, (play, open) => setNote(play, open, text), { ongoing: 'note' }));
      }}
      style={styles.note}
    />
  );
}

export function FrameDetails(props: FrameProps): ReactElement {
  const t = useStrings(boardStrings);
  const { board, change, onDone } = props;
  const { frames, at } = pageOf(board);
  const apply = (edit: (frames: Frames, at: number) => Frames, open = at): void =>
    change((now) => editBoard(now, edit, { at: open }));
  const shift = (to: number): void => apply((play) => moveFrame(play, at, to), to);
  const button = { compact: true, look: 'secondary', style: styles.button } as const;
  return (
    <Column gap={14}>
      {frames[at]!.lines.length > 0 || !onDone ? <FrameActions {...props} /> : null}
      <NoteField {...props} />
      <Labelled label={t('pace')}>
        <Segmented
          label={t('pace')}
          options={PACES.map((value) => ({ value, label: t(`pace.${value}`) }))}
          value={frames[at]!.pace ?? 'normal'}
          onChange={(pace) => apply((play) => setPace(play, at, pace))}
        />
      </Labelled>
      <Row wrap gap={8}>
        <Button {...button} icon="arrow-back" label={t('earlier')} disabled={at === 0} onPress={() => shift(at - 1)} />
        <Button
          {...button}
          icon="arrow-forward"
          label={t('later')}
          disabled={at === frameCount(frames) - 1}
          onPress={() => shift(at + 1)}
        />
        <Button
          {...button}
          icon="copy-outline"
          label={t('duplicateFrame')}
          disabled={!hasRoomForFrame(frames)}
          onPress={() => {
            apply(duplicateFrame, at + 1);
            onDone?.();
          }}
        />
        <Button
          {...button}
          look="destructive"
          icon="trash-outline"
          label={t('deleteFrame')}
          onPress={() => {
            apply(deleteFrame);
            onDone?.();
          }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 76, textAlignVertical: 'top' },
  button: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 8 },
});
