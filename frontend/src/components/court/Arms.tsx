import { ARM_WIDTH, armsAt, armsOf } from '@hoops/core/court/arms.ts';
import type { Choreography } from '@hoops/core/court/choreography.ts';
import { NO_PATH } from '@hoops/core/court/layers.ts';
import { memo, useMemo } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { useCourtInks } from '@/hooks/court/useCourtInks';
import { ChangingPath } from './ChangingPath';
import { CourtCanvas, paintProps } from './Shapes';

export const Arms = memo(function Arms({
  choreography,
  time,
}: {
  choreography: Choreography;
  time: SharedValue<number>;
}) {
  const arms = useMemo(() => armsOf(choreography.sprites), [choreography]);
  const animatedProps = useAnimatedProps(() => ({ d: armsAt(arms, time.get()) || NO_PATH }));
  return (
    <CourtCanvas view={choreography.view}>
      <ChangingPath
        animatedProps={animatedProps}
        {...paintProps({ stroke: 'body', width: ARM_WIDTH }, useCourtInks())}
      />
    </CourtCanvas>
  );
});
