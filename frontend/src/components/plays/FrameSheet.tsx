import type { Frames } from '@hoops/core/board/frames.ts';
import { BOARD_VIEWS, extentOf, pictureOf } from '@hoops/core/board/picture.ts';
import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { themedStyles } from '@/theme/usePalette';
import { FramePicture } from '../board/FramePicture';
import { CourtFloor } from '../court/CourtFloor';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const GAP = 10;
const NARROWEST_FRAME = 180;

interface FrameSheetProps {
  name: string;
  teamName: string;
  frames: Frames;
  /** Which of them. */
  shown: number[];
  ref: Ref<View>;
}

/** A play's frames side by side with their captions. It is also what the shared image shows. */
export function FrameSheet({ name, teamName, frames, shown, ref }: FrameSheetProps): ReactElement {
  const styles = useStyles();
  const words = useFrameWords();
  const [room, setRoom] = useState(0);
  const view = BOARD_VIEWS[extentOf(frames)];
  const columns = Math.max(2, Math.floor(room / NARROWEST_FRAME));
  const width = Math.floor((room - GAP * (columns - 1)) / columns);

  function figure(at: number): ReactElement {
    const court = { view, width };
    return (
      <Column key={at} gap={4} style={{ width }}>
        <CourtFloor {...court} style={styles.court}>
          <FramePicture picture={pictureOf(frames, at, view)} {...court} />
          <Txt kind="label" tone="onBlue" style={styles.number}>
            {at + 1}
          </Txt>
        </CourtFloor>
        <Txt kind="caption" tone="text">
          {words.caption(frames[at]!)}
        </Txt>
      </Column>
    );
  }

  return (
    <View ref={ref} collapsable={false} style={styles.sheet}>
      <Txt kind="section">{teamName}</Txt>
      <Txt kind="sheetTitle">{name}</Txt>
      <View
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)}
        style={styles.grid}
      >
        {room > 0 && shown.map(figure)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { padding: 14, borderRadius: 20, backgroundColor: colors.card },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginTop: 12 },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderTopRightRadius: 10,
    backgroundColor: colors.blue,
  },
  court: { borderRadius: 10, overflow: 'hidden' },
}));
