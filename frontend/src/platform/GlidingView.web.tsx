import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** The browser's own transition. Reanimated ends up with the same, at several times the cost of a render. */
export function GlidingView({ ms, style, ...rest }: ViewProps & { ms: number }): ReactElement {
  return <View {...rest} style={[style, { transition: `transform ${ms}ms ease-out` } as ViewStyle]} />;
}
