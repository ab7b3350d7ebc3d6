import { useReminderSchedule } from '@/hooks/training/useReminderSchedule';

export function ReminderSchedule(): null {
  useReminderSchedule();
  return null;
}
