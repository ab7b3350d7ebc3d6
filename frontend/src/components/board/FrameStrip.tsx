import { editBoard, pageOf, showFrame } from '@hoops/core/board/board.ts';
import { addFrame, frameCount, hasRoomForFrame, type Frames } from '@hoops/core/board/frames.ts';
import { excerpt, extentOf } from '@hoops/core/board/picture.ts';
import { lineProblems } from '@hoops/core/board/problems.ts';
import isEqual from 'lodash/isEqual.js';
import range from 'lodash/range.js';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import type { ChangeBoard } from '@/hooks/plays/useBoard';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import { afterPaint } from '@/platform/afterPaint';
import { themedStyles } from '@/theme/usePalette';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { MiniCourt } from './MiniCourt';

export const STRIP_HEIGHT = 50;
const TILE = { width: 62, gap: 6 };
const STRIDE = TILE.width + TILE.gap;

interface TileProps {
  /** The frame and the one after it. */
  pair: Frames;
  index: number;
  open: boolean;
  hasMenu: boolean;
  onPress: (index: number, open: boolean) => void;
}

const Tile = memo(function Tile({ pair, index, open, hasMenu, onPress }: TileProps) {
  const t = useStrings(boardStrings);
  const styles = useStyles();
  const marked = lineProblems(pair, 0).some(Boolean);
  return (
    <Tap
      role="radio"
      aria-checked={open}
      label={t(marked ? 'frameMarked' : 'frame', { frame: index + 1 })}
      accessibilityHint={open && hasMenu ? t('editFrame') : undefined}
      onPress={() => onPress(index, open)}
      style={[styles.tile, open && styles.openTile]}
    >
      <MiniCourt frames={pair} extent={extentOf(pair)} />
      <View style={[styles.number, open && styles.openNumber, marked && styles.markedNumber]}>
        <Txt kind="tab" tone={marked ? 'card' : open ? 'onBlue' : 'text'} allowFontScaling={false}>
          {marked ? `${index + 1} !` : index + 1}
        </Txt>
        {open && hasMenu && <Icon name="ellipsis-horizontal" size={12} tone={marked ? 'card' : 'onBlue'} />}
      </View>
    </Tap>
  );
}, isEqual);

export interface FrameStripProps {
  frames: Frames;
  at: number;
  change: ChangeBoard;
  onPreview: () => void;
  /** For a tap on the frame that is already open. */
  onOpenFrame?: () => void;
}

const Strip = memo(function Strip({ frames, at, change, onPreview, onOpenFrame }: FrameStripProps) {
  const t = useStrings(boardStrings);
  const styles = useStyles();
  const list = useRef<FlatList<number>>(null);
  const reveal = useCallback(
    () => list.current?.scrollToOffset({ offset: Math.max(0, (at - 1.5) * STRIDE), animated: false }),
    [at],
  );
  // Scrolling forces a layout, so it waits for the frame's own.
  useEffect(() => afterPaint(reveal), [reveal]);

  const press = useCallback(
    (index: number, open: boolean) => (open ? onOpenFrame?.() : change((board) => showFrame(board, index))),
    [change, onOpenFrame],
  );

  return (
    <Row gap={6}>
      <IconButton look="tinted" icon="play" size={STRIP_HEIGHT} label={t('preview')} onPress={onPreview} />
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        aria-label={t('frames')}
        data={range(frameCount(frames))}
        keyExtractor={String}
        getItemLayout={(_, index) => ({ index, length: STRIDE, offset: index * STRIDE })}
        initialNumToRender={5}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={reveal}
        renderItem={({ index }) => (
          <Tile
            pair={excerpt(frames, index, 1)}
            index={index}
            open={index === at}
            hasMenu={!!onOpenFrame}
            onPress={press}
          />
        )}
        style={styles.list}
      />
      <IconButton
        icon="add"
        size={STRIP_HEIGHT}
        label={t('addFrame')}
        disabled={!hasRoomForFrame(frames)}
        onPress={() => change((board) => editBoard(board, addFrame, { at: pageOf(board).at + 1 }))}
      />
    </Row>
  );
});

/** The thumbnails follow the court a moment later, after a stroke and when the board opens. */
export function FrameStrip({ frames, at, ...rest }: FrameStripProps): ReactElement {
  return <Strip frames={useAfterPaint(frames, frames.slice(0, 2))} at={useAfterPaint(at)} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1 },
  tile: {
    width: TILE.width,
    height: STRIP_HEIGHT,
    marginRight: TILE.gap,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  openTile: { borderColor: colors.blue },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    borderTopRightRadius: 7,
    backgroundColor: colors.border,
  },
  openNumber: { backgroundColor: colors.blue },
  markedNumber: { backgroundColor: colors.redText },
}));
