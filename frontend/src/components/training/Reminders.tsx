import type { ReactElement } from 'react';
import { useReminderChoice } from '@/hooks/training/useReminderChoice';
import { lazyPart } from '../ui/lazyPart';

const ReminderSchedule = lazyPart(
  async () => (await import('./ReminderSchedule')).ReminderSchedule,
  () => null,
);

/** Draws nothing. It loads the scheduling code only for those who use it. */
export function Reminders(): ReactElement | null {
  const [{ training, retest }] = useReminderChoice();
  return training || retest ? <ReminderSchedule /> : null;
}
