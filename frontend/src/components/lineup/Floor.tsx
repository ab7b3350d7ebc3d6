import { HALF_VIEW } from '@hoops/core/court/view.ts';
import type { Box } from '@hoops/core/lineup/layout.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourtFloor } from '../court/CourtFloor';
import { placed } from './placement';

/** As much of the half court as fits the box, from the baseline up. */
export const Floor = memo(function Floor({ box }: { box: Box }): ReactElement {
  const view = { ...HALF_VIEW, height: (HALF_VIEW.width * box.height) / box.width };
  return (
    <View aria-hidden style={[placed(box), styles.floor]}>
      <CourtFloor view={view} width={box.width} />
    </View>
  );
});

const styles = StyleSheet.create({ floor: { borderRadius: 22, overflow: 'hidden' } });
