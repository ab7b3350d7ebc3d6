import type { Tool } from '@hoops/core/board/board.ts';
import type { Grip } from '@hoops/core/board/grip.ts';
import { glyphRadius, lookOf } from '@hoops/core/court/glyphs.ts';
import { markerRadius, type CourtView } from '@hoops/core/court/view.ts';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import type { LiveTouch } from '@/hooks/plays/useBoardTouch';
import { useObserved } from '@/hooks/useObserved';
import { OWN_LAYER } from '@/platform/ownLayer';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { MarkerGlyph } from '../court/MarkerGlyph';
import { ChangingPath } from '../court/ChangingPath';
import { CourtCanvas } from '../court/Shapes';

/** Wide enough to show around a thumb. */
const RING = 64;
const HANDLE = 18;
const LIFT = 1.25;

interface OnCourt {
  view: CourtView;
  width: number;
}

interface UnderFingerProps extends OnCourt {
  live: LiveTouch;
  tool: Tool;
}

/** Apart from the animated views, which are slow to render again as a finger lands and lifts. */
function Ring({ live, tool, view, width }: UnderFingerProps): ReactElement {
  const styles = useStyles();
  const grip = useObserved(live.grip);
  const marker = tool === 'move' && grip && 'marker' in grip ? grip.marker : undefined;
  const look = marker && lookOf(marker);
  const scale = (width / view.width) * LIFT;
  return (
    <View style={[styles.ring, !grip && styles.hidden]}>
      {look && <MarkerGlyph look={look} marker={marker.role} radius={glyphRadius(look, view) * scale} />}
    </View>
  );
}

/** The line that a finger leaves, and the ring or the marker that it carries. */
export const UnderFinger = memo(function UnderFinger({ live, tool, view, width }: UnderFingerProps) {
  const colors = usePalette();
  const styles = useStyles();
  const { dragged, trail } = live;
  const scale = width / view.width;

  const inked = useAnimatedProps(() => ({ d: trail.get() }));
  const carried = useAnimatedStyle(() => ({
    transform: [{ translateX: (dragged.get().x - view.x) * scale }, { translateY: (dragged.get().y - view.y) * scale }],
  }));

  return (
    <>
      <CourtCanvas view={view} changing>
        <ChangingPath
          animatedProps={inked}
          fill="none"
          stroke={tool === 'erase' ? colors.red : colors.blueText}
          strokeOpacity={tool === 'erase' ? 0.3 : 0.75}
          strokeWidth={markerRadius(view) * (tool === 'erase' ? 1.4 : 0.3)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </CourtCanvas>
      <Animated.View style={[styles.carrier, carried]}>
        <Ring {...{ live, tool, view, width }} />
      </Animated.View>
    </>
  );
});

export function Handles({ handles, view, width }: OnCourt & { handles: Grip[] }): ReactElement[] {
  const styles = useStyles();
  const scale = width / view.width;
  return handles.map(({ kind, x, y }, index) => {
    const place: ViewStyle = { left: (x - view.x) * scale - HANDLE / 2, top: (y - view.y) * scale - HANDLE / 2 };
    return <View key={index} testID={`handle-${kind}`} style={[styles.handle, kind === 'end' && styles.end, place]} />;
  });
}

const useStyles = themedStyles((colors) => ({
  carrier: { ...OWN_LAYER, position: 'absolute', left: -RING / 2, top: -RING / 2 },
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: colors.blueText,
  },
  hidden: { opacity: 0 },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    borderWidth: 4,
    borderColor: colors.amberText,
    backgroundColor: colors.card,
  },
  end: { borderWidth: 2, backgroundColor: colors.amber },
}));
