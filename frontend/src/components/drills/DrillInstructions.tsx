import type { Drill } from '@hoops/core/catalog/drill.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Section } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { useDrillText } from '@/hooks/drills/useDrillText';
import { drillStrings } from '@/i18n/drills';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import type { Accent } from '@/theme/palette';
import { themedStyles } from '@/theme/usePalette';

const ADVICE = [
  { part: 'mistake', icon: 'warning-outline', accent: 'red' },
  { part: 'easier', icon: 'trending-down', accent: 'green' },
  { part: 'harder', icon: 'trending-up', accent: 'amber' },
] as const satisfies { part: string; icon: IconName; accent: Accent }[];

export function DrillInstructions({ drill }: { drill: Drill }): ReactElement {
  const t = useStrings(drillStrings);
  const term = useStrings(termStrings);
  const styles = useStyles();
  const text = useDrillText(drill);
  return (
    <Column>
      <Section title={t('setUp')}>
        <Card>
          <Txt>{text.setUp}</Txt>
          <Row wrap gap={6}>
            {drill.equipment.map((item) => (
              <Pill key={item} accent="neutral" label={term(`gear.${item}`)} />
            ))}
            {drill.equipment.length === 0 && <Pill accent="neutral" label={t('noEquipment')} />}
          </Row>
        </Card>
      </Section>
      <Section title={t('steps')}>
        <Card>
          {text.steps.map((step, index) => (
            <Row key={index} style={styles.item}>
              <View style={styles.number}>
                <Txt kind="label" tone="blueText">
                  {index + 1}
                </Txt>
              </View>
              <Txt style={styles.words}>{step}</Txt>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title={t('cues')}>
        <Card>
          {text.cues.map((cue) => (
            <Row key={cue} style={styles.item}>
              <Icon name="checkmark-circle" size={24} tone="greenText" />
              <Txt kind="strong" style={styles.words}>
                {cue}
              </Txt>
            </Row>
          ))}
        </Card>
        {ADVICE.map(({ part, icon, accent }) => (
          <Card key={part}>
            <Row style={styles.item}>
              <IconTile name={icon} accent={accent} size={38} />
              <Column grow gap={2}>
                <Txt kind="label" role="heading">
                  {t(part)}
                </Txt>
                <Txt>{text[part]}</Txt>
              </Column>
            </Row>
          </Card>
        ))}
      </Section>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  item: { alignItems: 'flex-start' },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.blueTint,
  },
  words: { flex: 1, paddingTop: 2 },
}));
