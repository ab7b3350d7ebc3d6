import { observable } from '@/observable';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'problem';
}

export const openQuestion = observable<(Question & { answer: (yes: boolean) => void }) | null>(null);
export const openToast = observable<Toast | null>(null);

/** Shows the app's own dialog. Dismissing it answers no. */
export function ask(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      openQuestion.set(null);
      resolve(yes);
    };
    openQuestion.set({ ...question, answer });
  });
}

export function toast(message: string, tone: Toast['tone'] = 'info'): void {
  openToast.set({ message, tone });
}
