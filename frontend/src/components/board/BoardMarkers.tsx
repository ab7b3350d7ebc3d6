import { ARRIVAL_OPACITY, type Picture } from '@hoops/core/board/picture.ts';
import type { Marker } from '@hoops/core/court/diagram.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import isEqual from 'lodash/isEqual.js';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { MarkerGlyph } from '../court/MarkerGlyph';
import { glyphPlace } from './FrameLayers';

const GLIDE: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 180,
  transitionTimingFunction: 'ease-out',
};
const AT_ONCE: CSSTransitionProperties = { ...GLIDE, transitionDuration: 0 };

interface OnCourt {
  view: CourtView;
  width: number;
}

const Standing = memo(function Standing({
  marker,
  view,
  width,
  glides,
}: OnCourt & { marker: Marker; glides: boolean }) {
  const { look, radius, style } = glyphPlace(marker, view, width);
  return (
    <Animated.View testID={`board-${marker.id}`} style={[style, glides ? GLIDE : AT_ONCE]}>
      <MarkerGlyph look={look} marker={marker.role} radius={radius} />
    </Animated.View>
  );
}, isEqual);

export function StillMarker({
  marker,
  view,
  width,
  arriving,
}: OnCourt & { marker: Marker; arriving?: boolean }): ReactElement {
  const { look, radius, style } = glyphPlace(marker, view, width);
  return (
    <View
      testID={arriving ? `arrival-${marker.id}` : undefined}
      style={[style, arriving && { opacity: ARRIVAL_OPACITY }]}
    >
      <MarkerGlyph look={look} marker={marker.role} radius={radius} />
    </View>
  );
}

/** Everyone where the frame begins, and faintly where it leaves those who move. */
export function BoardMarkers({
  picture,
  glides,
  ...court
}: OnCourt & { picture: Picture; glides: boolean }): ReactElement {
  return (
    <>
      {picture.arrivals.map((marker) => (
        <StillMarker key={marker.id} arriving marker={marker} {...court} />
      ))}
      {picture.markers.map((marker) => (
        <Standing key={marker.id} marker={marker} glides={glides} {...court} />
      ))}
    </>
  );
}
