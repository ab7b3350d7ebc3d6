import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useGrowingCount } from '@/hooks/useGrowingCount';
import { GUTTER, useIsWide } from '@/theme/layout';
import { DrillCard } from './DrillCard';
import { FavoriteStar } from './FavoriteStar';

const LibraryRow = memo(function LibraryRow({ drill, half }: { drill: DrillSummary; half: boolean }) {
  return (
    <View style={half && styles.half}>
      <DrillCard drill={drill} action={<FavoriteStar drill={drill} />} />
    </View>
  );
});

interface DrillListProps {
  drills: readonly DrillSummary[];
  /** The list goes back to its top when this changes. */
  search: unknown;
}

/** Not a FlatList: mounting thumbnails during a scroll drops frames, and the catalogue is small enough to keep whole. */
export const DrillList = memo(function DrillList({ drills, search }: DrillListProps): ReactElement {
  const wide = useIsWide();
  const focused = useIsFocused();
  // Drawing the first thumbnails takes longer than the rest of the screen, which does not wait for them.
  const opened = useAfterPaint(true, false);
  const count = useGrowingCount(drills.length, { first: 8, batch: 3, of: search, paused: !focused || !opened });
  const list = useRef<ScrollView>(null);
  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [search]);
  return (
    <ScrollView
      ref={list}
      // Not keyboardDismissMode: in a browser, going back to the top would take the focus from the search field.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, wide && styles.columns]}
    >
      {drills.slice(0, opened ? count : 0).map((drill) => (
        <LibraryRow key={drill.id} drill={drill} half={wide} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { rowGap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  half: { width: '49.4%' },
});
