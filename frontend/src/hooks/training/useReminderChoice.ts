import { useDeviceValue } from '../useDeviceValue';

export const REMINDER_CHOICE = 'training.reminders';

/** Kept on this phone, like the permission that it depends on. */
export interface ReminderChoice {
  training: boolean;
  retest: boolean;
  hour: number;
}

const NONE: ReminderChoice = { training: false, retest: false, hour: 17 };

export function useReminderChoice(): [ReminderChoice, (choice: ReminderChoice) => void] {
  const [choice = NONE, choose] = useDeviceValue<ReminderChoice>(REMINDER_CHOICE);
  return [choice, choose];
}
