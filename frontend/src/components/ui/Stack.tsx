import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GUTTER, useIsWide } from '@/theme/layout';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the row or column that it is in. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Row({ wrap, spread, style, ...rest }: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return <Column {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

/** Children share the width equally, and stretch to one height. */
export function EvenRow({ children, gap = 12 }: { children: ReactNode; gap?: number }): ReactElement {
  return (
    <Column gap={gap} style={styles.even}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.grow}>
          {child}
        </View>
      ))}
    </Column>
  );
}

/** Side by side on a wide screen, one above the other on a phone. */
export function Panes({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <Column gap={wide ? GUTTER : 16} style={wide && styles.even}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={wide && styles.grow}>
          {child}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  even: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
});
