import type { Point } from '@hoops/core/court/diagram.ts';
import { SEAT_HEIGHT, TOKEN, type Box } from '@hoops/core/lineup/layout.ts';
import type { ViewStyle } from 'react-native';

export function placed({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** The box of a token whose disc is centred on a point. It scales about that point. */
export function tokenAt({ x, y }: Point, width: number, zoom = 1): ViewStyle {
  const box = { x: x - width / 2, y: y - TOKEN.above * zoom, width, height: SEAT_HEIGHT * zoom };
  return { ...placed(box), transformOrigin: [width / 2, TOKEN.above, 0] };
}
