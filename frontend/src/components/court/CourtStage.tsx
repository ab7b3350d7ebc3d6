import type { Choreography } from '@hoops/core/court/choreography.ts';
import type { MarkerRole } from '@hoops/core/court/diagram.ts';
import { spritesOf } from '@hoops/core/court/sprites.ts';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { Arms } from './Arms';
import { CourtFloor } from './CourtFloor';
import { MovingSprite } from './MovingSprite';
import { FaintLines, LiveLines } from './StageLines';

interface CourtStageProps {
  choreography: Choreography;
  width: number;
  time: SharedValue<number>;
  step: number;
  paused: boolean;
  followed?: MarkerRole;
  /** Makes the players tappable. */
  onFollow?: (role: MarkerRole) => void;
  /** Drawn on the floor, under the lines and markers. */
  children?: ReactNode;
}

/** A diagram at the time of a clock: the floor, the lines and everything that moves. */
export function CourtStage({
  choreography,
  width,
  time,
  step,
  paused,
  followed,
  onFollow,
  children,
}: CourtStageProps): ReactElement {
  const { view, sprites, timeline } = choreography;
  return (
    <CourtFloor view={view} width={width} props={timeline.frames[0]!.markers} style={styles.stage}>
      {children}
      {view.closeUp && <Arms choreography={choreography} time={time} />}
      <FaintLines choreography={choreography} followed={followed} step={step} paused={paused} />
      <LiveLines choreography={choreography} followed={followed} time={time} />
      {sprites.map((sprite) => {
        const isPlayer = sprite.look === 'offence' || sprite.look === 'defence';
        const emphasis = sprite.role === followed ? 'followed' : 'dimmed';
        return (
          <MovingSprite
            key={`${sprite.look} ${sprite.id}`}
            sprite={sprite}
            view={view}
            pixelsPerMetre={width / view.width}
            time={time}
            emphasis={isPlayer && followed ? emphasis : undefined}
            onFollow={isPlayer ? onFollow : undefined}
          />
        );
      })}
    </CourtFloor>
  );
}

/** For a still choreography. Sampling its motion is most of the work, so everyone first shows where they start. */
export function SampledStage({ choreography: still, ...stage }: CourtStageProps): ReactElement {
  const shown = useAfterPaint(true, false);
  const choreography = useMemo(
    () => (shown ? { ...still, sprites: spritesOf(still.timeline, still.view) } : still),
    [still, shown],
  );
  return <CourtStage {...stage} choreography={choreography} />;
}

const styles = StyleSheet.create({ stage: { overflow: 'hidden' } });
