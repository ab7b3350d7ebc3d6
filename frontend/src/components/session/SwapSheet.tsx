import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import type { Session, SessionItem } from '@hoops/core/plan/session.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSwap } from '@/hooks/training/useSwap';
import { sessionStrings } from '@/i18n/session';
import { useLanguage, useStrings } from '@/i18n/strings';
import { DrillCard } from '../drills/DrillCard';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

/** Enough to choose from, and few enough to draw at once. */
const MOST_OPTIONS = 12;

interface SwapSheetProps {
  session: Session;
  item: SessionItem;
  visible: boolean;
  onClose: () => void;
  onHidden: () => void;
}

export function SwapSheet({ session, item, ...sheet }: SwapSheetProps): ReactElement {
  const t = useStrings(sessionStrings);
  const { options, swapFor } = useSwap(session, item);
  const [offered] = useState(() => options.slice(0, MOST_OPTIONS));
  const language = useLanguage();

  function choose(drill: DrillSummary): void {
    swapFor(drill);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title={t('swapTitle')}>
      <Txt tone="muted">{t(offered.length > 0 ? 'swapHint' : 'noSwap')}</Txt>
      {offered.length > 0 && item.reason === 'yardstick' && <Notice accent="amber" message={t('swapYardstick')} />}
      <View testID="swap-options" style={styles.options}>
        {offered.map((drill) => (
          <DrillCard
            key={drill.id}
            drill={drill}
            onPress={() => choose(drill)}
            action={
              <IconButton
                look="tinted"
                icon="swap-horizontal"
                label={t('swapFor', { drill: drill.names[language] })}
                onPress={() => choose(drill)}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { marginLeft: -14, marginRight: -11 } });
