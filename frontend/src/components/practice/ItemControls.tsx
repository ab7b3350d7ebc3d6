import { withMinutes, withMove, withoutDrill } from '@hoops/core/practice/edit.ts';
import { ITEM_MINUTES, type PracticeItem } from '@hoops/core/practice/practice.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { practiceStrings } from '@/i18n/practice';
import { useStrings } from '@/i18n/strings';
import { Button, IconButton } from '../ui/Button';
import { Column, EvenRow, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface ItemControlsProps {
  item: PracticeItem;
  items: readonly PracticeItem[];
  onChange: (items: PracticeItem[]) => void;
  onSwap: () => void;
}

export function ItemControls({ item, items, onChange, onSwap }: ItemControlsProps): ReactElement {
  const t = useStrings(practiceStrings);
  const { drillId, minutes } = item;
  const lengthen = (by: number) => () => onChange(withMinutes(items, drillId, minutes + by));
  const move = (places: number) => () => onChange(withMove(items, drillId, places));
  return (
    <Column gap={8} style={styles.controls}>
      <Row spread wrap gap={6}>
        <Row gap={0}>
          <IconButton
            icon="remove"
            label={t('shorter')}
            disabled={minutes <= ITEM_MINUTES.min}
            onPress={lengthen(-1)}
          />
          <Txt kind="figure" centered aria-live="polite" style={styles.minutes}>
            {minutes}
          </Txt>
          <IconButton icon="add" label={t('longer')} disabled={minutes >= ITEM_MINUTES.max} onPress={lengthen(1)} />
        </Row>
        <Row gap={8}>
          <IconButton icon="arrow-up" label={t('earlier')} disabled={item === items[0]} onPress={move(-1)} />
          <IconButton icon="arrow-down" label={t('later')} disabled={item === items.at(-1)} onPress={move(1)} />
        </Row>
      </Row>
      <EvenRow gap={8}>
        <Button compact look="tinted" label={t('swap')} onPress={onSwap} />
        <Button
          compact
          look="destructive"
          label={t('remove')}
          disabled={items.length === 1}
          onPress={() => onChange(withoutDrill(items, drillId))}
        />
      </EvenRow>
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { padding: 14, paddingTop: 4 }, minutes: { minWidth: 52 } });
