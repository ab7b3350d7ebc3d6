import { isAttacker } from '@hoops/core/board/cast.ts';
import { ARRIVAL_OPACITY, DEFENDER_LOOK } from '@hoops/core/board/picture.ts';
import type { Marker } from '@hoops/core/court/diagram.ts';
import { isDefender } from '@hoops/core/court/frames.ts';
import { GLYPH_REACH, glyphRadius, lookOf } from '@hoops/core/court/glyphs.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlidingView } from '@/platform/GlidingView';
import { MarkerGlyph } from '../court/MarkerGlyph';
import { FrameLines, type FrameLinesProps } from './FrameLines';

const GLIDE_MS = 180;

const OPACITY = { board: 1, arrival: ARRIVAL_OPACITY, spare: 0 };
type Part = keyof typeof OPACITY;

interface Placing {
  view: CourtView;
  width: number;
  /** To a new place, markers slide and do not jump. */
  glides?: boolean;
}

const PlacedMarker = memo(function PlacedMarker({
  marker,
  view,
  width,
  glides,
  part,
}: Placing & { marker: Marker; part: Part }) {
  const look = lookOf(marker);
  if (!look) return null;
  const { opacity, size } = isDefender(marker) ? DEFENDER_LOOK : { opacity: 1, size: 1 };
  const scale = width / view.width;
  const radius = glyphRadius(look, view) * size * scale;
  const corner = (metres: number): number => metres * scale - radius * GLYPH_REACH;
  const place = {
    opacity: opacity * OPACITY[part],
    transform: [{ translateX: corner(marker.x - view.x) }, { translateY: corner(marker.y - view.y) }],
  };
  const testID = `${part}-${marker.id}`;
  const glyph = <MarkerGlyph look={look} marker={marker.role} radius={radius} />;
  return glides ? (
    <GlidingView ms={GLIDE_MS} testID={testID} style={[styles.marker, place]}>
      {glyph}
    </GlidingView>
  ) : (
    <View testID={testID} style={[styles.marker, place]}>
      {glyph}
    </View>
  );
}, isEqual);

interface FramePictureProps extends Placing, FrameLinesProps {
  /** Keeps an unseen arrival for each attacker, since moving a marker takes far less than making one. */
  editable?: boolean;
}

/** Goes on a `CourtFloor`: everyone where the frame begins, its lines, and faintly where they lead. */
export function FramePicture({ width, glides, editable, ...lines }: FramePictureProps): ReactElement {
  const { picture, view } = lines;
  const [defenders, others] = partition(picture.markers, isDefender);
  const standing = (marker: Marker): ReactElement => (
    <PlacedMarker key={marker.id} part="board" {...{ marker, view, width, glides }} />
  );
  return (
    <>
      {defenders.map(standing)}
      <FrameLines {...lines} />
      {picture.markers.map((start) => {
        const arrival = picture.arrivals.find(({ id }) => id === start.id);
        if (!arrival && !(editable && isAttacker(start))) return null;
        const part = arrival ? 'arrival' : 'spare';
        return <PlacedMarker key={start.id} marker={arrival ?? start} {...{ part, view, width }} />;
      })}
      {others.map(standing)}
    </>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', left: 0, top: 0 } });
