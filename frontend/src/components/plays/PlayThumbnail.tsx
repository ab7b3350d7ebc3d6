import type { Frames } from '@hoops/core/board/frames.ts';
import { excerpt, extentOf } from '@hoops/core/board/picture.ts';
import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/usePalette';
import { MiniCourt } from '../board/MiniCourt';

const OPENING_FRAMES = 3;

/** How the offence starts. A drill's thumbnail would show ten markers here, and no line between them. */
export const PlayThumbnail = memo(function PlayThumbnail({ frames }: { frames: Frames }) {
  const opening = excerpt(frames, 0, OPENING_FRAMES);
  return (
    <View style={useStyles().tile}>
      <MiniCourt frames={opening} extent={extentOf(opening)} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { width: 80, height: 64, borderRadius: 15, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
}));
