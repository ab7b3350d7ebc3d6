import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { MAX_NOTE_LENGTH, noteProblem } from '@hoops/core/coaching/endorsement.ts';
import { suits } from '@hoops/core/plan/eligibility.ts';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DrillCard } from '@/components/drills/DrillCard';
import { DrillPicker } from '@/components/drills/DrillPicker';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { FormFailure } from '@/components/ui/FormFailure';
import { FormField } from '@/components/ui/FormField';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { toast } from '@/context/overlays';
import { useEndorsing } from '@/hooks/coaching/useEndorsements';
import { useRosterPlace, type RosterPlace } from '@/hooks/coaching/usePlayerData';
import { useDrillSummaries } from '@/hooks/drills/useDrillSummaries';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProblemForm } from '@/hooks/useProblemForm';
import { endorsementStrings } from '@/i18n/endorsements';
import { useStrings } from '@/i18n/strings';
import type { ScreenProps } from '../../navigation/screenTable';

function EndorseForm({ team, entry, playerId }: RosterPlace & { playerId: string }): ReactElement {
  const t = useStrings(endorsementStrings);
  const navigation = useNavigation();
  const { endorse } = useEndorsing();
  const catalogue = useDrillSummaries();
  const [drill, setDrill] = useState<DrillSummary>();
  const suitedFirst = useMemo(
    () => [...(catalogue.data ?? [])].sort((a, b) => Number(suits(b, entry)) - Number(suits(a, entry))),
    [catalogue.data, entry],
  );
  const { name } = entry;

  const form = useProblemForm({
    initialValues: { note: '' },
    problemsOf: ({ note }) => ({ note: noteProblem(note) }),
    submit: async ({ note }): Promise<void> => {
      if (!drill) return;
      await endorse({ teamId: team.id, playerId, drillId: drill.id, note });
      toast(t('sent', { name }), 'success');
      release();
      navigation.goBack();
    },
  });
  const release = useLeaveGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Page
        title={t('endorse')}
        subtitle={t('forPlayer', { name })}
        footer={
          drill && (
            <Button look="amber" icon="ribbon" label={t('send')} busy={form.isSubmitting} onPress={form.submitForm} />
          )
        }
      >
        {drill ? (
          <>
            <Section
              title={t('drill')}
              action={<Button compact look="link" label={t('change')} onPress={() => setDrill(undefined)} />}
            >
              <DrillCard drill={drill} />
            </Section>
            <FormField
              multiline
              name="note"
              label={t('note')}
              hint={t('noteHint', { name })}
              strings={endorsementStrings}
              errorValues={{ max: MAX_NOTE_LENGTH }}
              style={styles.note}
            />
            <FormFailure />
          </>
        ) : (
          <Loaded read={catalogue}>{() => <DrillPicker drills={suitedFirst} onPick={setDrill} />}</Loaded>
        )}
      </Page>
    </FormikProvider>
  );
}

export function EndorseScreen({ route: { params } }: ScreenProps<'EndorseDrill'>): ReactElement {
  const t = useStrings(endorsementStrings);
  const read = useRosterPlace(params.teamId, params.entryId);
  const place = read.data;
  if (place?.entry.userId) return <EndorseForm {...place} playerId={place.entry.userId} />;
  return (
    <Page title={t('endorse')}>
      <Loaded read={place ? { ...read, data: undefined, error: 'notFound' } : read}>{() => null}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 110, textAlignVertical: 'top' } });
