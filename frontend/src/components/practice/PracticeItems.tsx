import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { drillsToOffer, withDrill, withSwap } from '@hoops/core/practice/edit.ts';
import { MAX_PRACTICE_ITEMS, partOf, totalMinutes, type PracticeItem } from '@hoops/core/practice/practice.ts';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePracticeText } from '@/hooks/practice/usePracticeText';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { practiceStrings } from '@/i18n/practice';
import { useLanguage, useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { themedStyles } from '@/theme/usePalette';
import { DrillCard } from '../drills/DrillCard';
import { DrillPicker } from '../drills/DrillPicker';
import { Button, IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { ItemControls } from './ItemControls';

const ROWS_IN_FIRST_VIEW = 4;

interface PracticeItemsProps {
  items: readonly PracticeItem[];
  drills: readonly DrillSummary[];
  /** How many are available now, which may be fewer than it was generated for. */
  players: number;
  onChange: (items: PracticeItem[]) => void;
}

/** The practice in running order, under a heading wherever its part changes. One drill at a time opens for editing. */
export function PracticeItems({ items, drills, players, onChange }: PracticeItemsProps): ReactElement {
  const t = useStrings(practiceStrings);
  const term = useStrings(termStrings);
  const text = usePracticeText();
  const language = useLanguage();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [openId, setOpenId] = useState<string>();
  const [picker, setPicker] = useState<{ visible: boolean; offer: DrillSummary[]; replaced?: DrillSummary }>();
  const byId = useMemo(() => new Map(drills.map((drill) => [drill.id, drill])), [drills]);
  const rows = items.flatMap((item, index) => {
    const drill = byId.get(item.drillId);
    return drill ? { item, drill, from: totalMinutes(items.slice(0, index)), part: partOf(drill) } : [];
  });
  const shown = useAfterPaint(Infinity, ROWS_IN_FIRST_VIEW);

  const offer = (replaced?: DrillSummary): void =>
    setPicker({ visible: true, replaced, offer: drillsToOffer(drills, items, Math.max(1, players), replaced) });
  const close = (): void => setPicker(picker && { ...picker, visible: false });

  function pick(drill: DrillSummary): void {
    // The sheet still takes taps while it slides away.
    if (!picker?.visible) return;
    onChange(picker.replaced ? withSwap(items, picker.replaced.id, drill.id) : withDrill(items, drill, drills));
    setOpenId(drill.id);
    close();
  }

  return (
    <Column gap={8}>
      {rows.slice(0, shown).map(({ item, drill, from, part }, index) => {
        const open = drill.id === openId;
        const minutes = text.minutes(item.minutes);
        return (
          <Fragment key={drill.id}>
            {part !== rows[index - 1]?.part && (
              <Txt kind="section" role="heading" style={styles.part}>
                {t(`part.${part}`)}
              </Txt>
            )}
            <View style={[styles.item, open && styles.open]}>
              <DrillCard
                drill={drill}
                caption={`${minutes} · ${term(`skill.${drill.skill}`)}`}
                action={
                  <IconButton
                    look="bare"
                    tone="blueText"
                    icon={open ? 'chevron-up' : 'create-outline'}
                    label={t('editItem', { name: drill.names[language], minutes })}
                    aria-expanded={open}
                    onPress={() => setOpenId(open ? undefined : drill.id)}
                  />
                }
                notes={[
                  { text: t('span', { from, to: from + item.minutes }), kind: 'label', tone: 'blueText' },
                  drill.players > Math.max(1, players) && {
                    text: t('needsPlayers', { count: drill.players }),
                    kind: 'caption',
                    tone: 'redText',
                  },
                ]}
              />
              {open && <ItemControls item={item} items={items} onChange={onChange} onSwap={() => offer(drill)} />}
            </View>
          </Fragment>
        );
      })}
      {items.length < MAX_PRACTICE_ITEMS && (
        <Button look="tinted" icon="add" label={t('add')} onPress={() => offer()} />
      )}
      <Sheet visible={!!picker?.visible} title={t(picker?.replaced ? 'swapTitle' : 'add')} onClose={close}>
        {/* A fixed least height keeps the search field in place as the matches shrink. */}
        <View style={{ minHeight: height }}>{picker && <DrillPicker drills={picker.offer} onPick={pick} />}</View>
      </Sheet>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  part: { marginTop: 8 },
  item: { borderRadius: 23, borderWidth: 1, borderColor: colors.card, backgroundColor: colors.card },
  open: { borderColor: colors.blue },
}));
