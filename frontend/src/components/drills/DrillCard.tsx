import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { lazyPart } from '@/components/ui/lazyPart';
import { Column } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Txt, type Tone } from '@/components/ui/Txt';
import { drillCardStrings } from '@/i18n/drillCard';
import { useLanguage, useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { useIsCramped } from '@/theme/layout';
import { themedStyles } from '@/theme/usePalette';
import { ThumbnailPlace } from './ThumbnailPlace';

const Thumbnail = lazyPart(
  async () => (await import('./DrillThumbnail')).DrillThumbnail,
  () => <ThumbnailPlace />,
);

interface Note {
  text: string;
  kind?: 'caption' | 'label';
  tone?: Tone;
}

interface DrillCardProps {
  drill: DrillSummary;
  /** In place of the skill, the minutes and the players. */
  caption?: string;
  /** Opens the drill if left out. */
  onPress?: () => void;
  /** A control beside the card's own target. */
  action?: ReactNode;
  /** Lines under the caption. */
  notes?: (Note | false)[];
}

export function DrillCard({ drill, caption, onPress, action, notes = [] }: DrillCardProps): ReactElement {
  const t = useStrings(drillCardStrings);
  const term = useStrings(termStrings);
  const styles = useStyles();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const name = drill.names[useLanguage()];
  const facts = [
    term(`skill.${drill.skill}`),
    t('minutes', { minutes: drill.durationMin }),
    ...(drill.players > 1 ? [t('players', { players: drill.players })] : []),
  ];
  const shown = caption ?? facts.join(' · ');
  const lines = notes.filter((note) => note !== false);
  return (
    <View testID={`drill-${drill.id}`} style={[styles.card, !!action && styles.withAction]}>
      <Tap
        label={[name, shown, ...lines.map(({ text }) => text)].join(', ')}
        onPress={onPress ?? (() => navigation.navigate('DrillDetail', { drillId: drill.id }))}
        style={[styles.target, !!action && styles.beforeAction]}
      >
        {!cramped && <Thumbnail drillId={drill.id} />}
        <Column grow gap={2}>
          <Txt kind="rowTitle">{name}</Txt>
          <Txt kind="caption">{shown}</Txt>
          {lines.map(({ text, ...look }, index) => (
            <Txt key={index} {...look}>
              {text}
            </Txt>
          ))}
        </Column>
        {!action && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Tap>
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: 22, backgroundColor: colors.card },
  withAction: { paddingRight: 6 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  beforeAction: { paddingRight: 0 },
}));
