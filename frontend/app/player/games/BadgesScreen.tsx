import { BADGE_KINDS, BADGES } from '@hoops/core/badges/badges.ts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BadgeGrid } from '@/components/badges/BadgeGrid';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Txt } from '@/components/ui/Txt';
import { useBadges } from '@/hooks/badges/useBadges';
import { badgeStrings } from '@/i18n/badges';
import { useStrings } from '@/i18n/strings';
import { KEYS_SCROLL } from '@/platform/keyboard';
import { GUTTER } from '@/theme/layout';

const LATEST_SHOWN = 3;

export function BadgesScreen(): ReactElement {
  const t = useStrings(badgeStrings);
  const badges = useBadges();
  const { earned } = badges;
  const count = t('earnedCount', { earned: earned.size, all: BADGES.length });
  // The grid starts with streaks, so a new player would otherwise see only locked badges.
  const latest = [...earned]
    .sort(([, a], [, b]) => Date.parse(b.earnedAt ?? '') - Date.parse(a.earnedAt ?? '') || 0)
    .slice(0, LATEST_SHOWN)
    .map(([id]) => t(`name.${id}`));

  const header = (
    <Card look="hero">
      <Txt kind="sheetTitle" tone="onBlue">
        {count}
      </Txt>
      <ProgressBar share={earned.size / BADGES.length} label={count} tone="onBlue" track="blueWell" height={8} />
      {latest.length > 0 && <Txt tone="onBlue">{t('latest', { names: latest.join(', ') })}</Txt>}
    </Card>
  );
  return (
    <Page wide scroll={false} title={t('title')}>
      <FlatList
        {...KEYS_SCROLL}
        data={BADGE_KINDS}
        keyExtractor={(kind) => kind}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <BadgeGrid kind={item} badges={badges} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: 16, padding: GUTTER, paddingTop: 8 } });
