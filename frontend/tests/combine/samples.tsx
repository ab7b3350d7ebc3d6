import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { localDate } from '@/i18n/format';
import { TestScreen } from '../../app/player/combine/TestScreen';
import { renderSignedIn } from '../support/render';

export const timed = (testId, value) => ({ testId, value, unit: 's' });

export function storedRun(daysAgo, results, more = {}) {
  const takenAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  const record = { id: `run-${daysAgo}`, date: localDate(takenAt), takenAt, updatedAt: takenAt, level: 'intermediate' };
  return { kind: COMBINE_RUNS.name, record: { ...record, results, ...more } };
}

export const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
export const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Gives a function that reads the stored runs. */
export async function renderTest(params, options = {}) {
  const { workspace } = await renderSignedIn(TestScreen, { params, routes: ['RatingCard'], ...options });
  return () => workspace.records.list(COMBINE_RUNS);
}
