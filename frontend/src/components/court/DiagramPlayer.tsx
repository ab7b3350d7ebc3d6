import { mirrorWords } from '@hoops/core/catalog/mirrorWords.ts';
import { choreograph, type Choreography } from '@hoops/core/court/choreography.ts';
import type { DiagramFrame, MarkerRole } from '@hoops/core/court/diagram.ts';
import { isPlayer } from '@hoops/core/court/frames.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { usePlayback } from '@/hooks/court/usePlayback';
import { courtStrings } from '@/i18n/court';
import { useLanguage, useStrings } from '@/i18n/strings';
import { themedStyles } from '@/theme/usePalette';
import { CourtFrame } from './CourtFrame';
import { SampledStage } from './CourtStage';
import { DiagramOptions } from './DiagramOptions';
import { HowToRead } from './HowToRead';
import { CompactControls, PlaybackControls } from './PlaybackControls';
import { Scrubber } from './Scrubber';
import { StepCaption } from './StepCaption';

/** The most of the window's height that the court takes. */
const HEIGHT_SHARE = { full: 0.54, compact: 0.33 };

export interface DiagramPlayerProps {
  /** Keep the same array between renders. Give the player a `key` to start another diagram from its beginning. */
  frames: readonly DiagramFrame[];
  /** Names it for a screen reader. */
  label?: string;
  /** The court, the caption, play and next step, and nothing else. */
  compact?: boolean;
  autoPlay?: boolean;
  /** The role that is picked out, until the user taps another. */
  highlight?: MarkerRole;
  /** Such as `HALF_VIEW`, in place of the view that fits the action. */
  view?: CourtView;
  maxHeight?: number;
  mirrored?: boolean;
  /** Shows the mirror switch. */
  onMirror?: () => void;
  /** Drawn on the floor of a court that is so many pixels wide. */
  underlay?: (view: CourtView, width: number) => ReactNode;
}

export function DiagramPlayer({ frames, view, ...props }: DiagramPlayerProps): ReactElement {
  const t = useStrings(courtStrings);
  const { mirrored } = props;
  const choreography = useMemo(
    () => choreograph(frames, { mirrored, frame: view && (() => view), still: true }),
    [frames, mirrored, view],
  );
  if (!choreography)
    return <EmptyState icon="alert-circle-outline" title={t('damaged')} message={t('damagedAdvice')} />;
  return <Player {...props} choreography={choreography} />;
}

function Player({
  choreography,
  label,
  compact,
  autoPlay = true,
  highlight,
  maxHeight,
  mirrored,
  onMirror,
  underlay,
}: Omit<DiagramPlayerProps, 'frames' | 'view'> & { choreography: Choreography }): ReactElement {
  const t = useStrings(courtStrings);
  const styles = useStyles();
  const language = useLanguage();
  const { timeline, view } = choreography;
  const [reading, setReading] = useState(false);
  const { time, step, playing, paused, speed, loops, actions } = usePlayback(timeline, { autoPlay, held: reading });
  const height = useWindowDimensions().height * HEIGHT_SHARE[compact ? 'compact' : 'full'];

  // A tap holds only for as long as the screen picks out the same role.
  const [tapped, setTapped] = useState<{ role?: MarkerRole; over?: MarkerRole } | null>(null);
  const followed = tapped && tapped.over === highlight ? tapped.role : highlight;
  const follow = useCallback(
    (role: MarkerRole) => setTapped({ role: role === followed ? undefined : role, over: highlight }),
    [followed, highlight],
  );
  const hasRoles = timeline.frames[0]!.markers.filter(isPlayer).length > 1;
  const openGuide = useCallback(() => setReading(true), []);

  const captions = useMemo(
    () =>
      timeline.steps.map(({ caption = '' }) => {
        if (typeof caption === 'string') return caption;
        return mirrored ? mirrorWords(caption[language], language) : caption[language];
      }),
    [timeline, language, mirrored],
  );

  return (
    <View role="group" aria-label={label ?? t('diagram')} style={styles.card}>
      <CourtFrame view={view} maxHeight={maxHeight ?? height} style={styles.court}>
        {(width) => (
          <SampledStage
            {...{ choreography, width, time, step, paused, followed }}
            onFollow={hasRoles ? follow : undefined}
          >
            {underlay?.(view, width)}
          </SampledStage>
        )}
      </CourtFrame>
      <View style={styles.panel}>
        <Row gap={10}>
          <StepCaption captions={captions} step={step} announced={!playing} compact={compact} />
          {compact && <CompactControls playing={playing} actions={actions} />}
        </Row>
        {!compact && (
          <>
            <Scrubber timeline={timeline} time={time} step={step} actions={actions} />
            <PlaybackControls playing={playing} speed={speed} loops={loops} actions={actions} />
            <DiagramOptions {...{ hasRoles, followed, mirrored, onMirror }} onGuide={openGuide} />
            <HowToRead visible={reading} onClose={() => setReading(false)} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: 24, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  court: { borderTopLeftRadius: 23, borderTopRightRadius: 23, borderBottomWidth: 1, borderColor: colors.border },
  panel: { padding: 14 },
}));
