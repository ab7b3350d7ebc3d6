import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';

/** The same Ionicons as plain text. The library's component brings a font loader and renders every icon twice. */
export function Glyph({
  name,
  size,
  color,
}: {
  name: keyof typeof codePoints;
  size: number;
  color: string;
}): ReactElement {
  return (
    <span style={{ font: `${size}px/1 Ionicons`, color, userSelect: 'none' }}>
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
