import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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

export const DrillList = memo(function DrillList({ drills, search }: DrillListProps): ReactElement {
  const wide = useIsWide();
  const list = useRef<FlatList<DrillSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <FlatList
      ref={list}
      key={String(wide)}
      data={drills}
      numColumns={wide ? 2 : 1}
      columnWrapperStyle={wide && styles.columns}
      renderItem={({ item }) => <LibraryRow drill={item} half={wide} />}
      initialNumToRender={8}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  columns: { justifyContent: 'space-between' },
  half: { width: '49.4%' },
});
