import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiFailure } from '@/api/failure';
import { PracticeDetailScreen } from '../../app/coach/practice/PracticeDetailScreen';
import { PracticeScreen } from '../../app/coach/practice/PracticeScreen';
import { renderSignedIn, SAMPLE_ACCOUNT } from '../support/render';
import { entry, teamAnswers, UNRATED } from './samples';

const PRACTICE = {
  id: 'monday',
  teamId: 'hawks',
  date: '2027-01-04',
  updatedAt: '2027-01-04T10:00:00.000Z',
  durationMin: 15,
  focus: 'playmaking',
  level: 'beginner',
  players: 3,
  weakCategories: [],
  items: [
    { drillId: 'carioca', minutes: 5 },
    { drillId: 'keep-away', minutes: 10 },
  ],
};
const THEIRS = { ...PRACTICE, updatedAt: '2027-01-04T11:00:00.000Z', items: [{ drillId: 'carioca', minutes: 30 }] };

const press = async (name) => {
  const target = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(target));
};

async function openPractice(answers = {}) {
  const { workspace } = await renderSignedIn(PracticeDetailScreen, {
    params: { teamId: 'hawks', practiceId: 'monday' },
    answers: {
      ...teamAnswers([entry('Mia'), entry('Ben'), entry('Ida', { available: false })]),
      'GET /teams/hawks/practices': { items: [PRACTICE] },
      ...answers,
    },
  });
  await screen.findByText('Warm-up');
  return {
    receive: (practice) =>
      act(async () => void workspace.queries.setQueryData(['/teams/hawks/practices'], { items: [practice] })),
  };
}

test("the focus starts on the available players' lowest rating, and the practice opens once it is made", async () => {
  const rated = (ratings) => ({ ratings: { ...UNRATED.ratings, ...ratings } });
  const roster = [
    entry('Mia', rated({ pace: 20, paint: 60 })),
    entry('Ida', { ...rated({ agility: 1 }), available: false }),
  ];
  const generate = jest.fn(() => PRACTICE);
  const { navigation } = await renderSignedIn(PracticeScreen, {
    routes: ['PracticeDetail'],
    answers: {
      ...teamAnswers(roster),
      'GET /health': {},
      'GET /sync': { items: [], cursor: '0', user: SAMPLE_ACCOUNT, serverTime: new Date().toISOString() },
      'POST /teams/hawks/practices': generate,
    },
  });
  expect(await screen.findByText('1 player · Beginner')).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Pace' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: '60 min' }));
  await press('Generate practice');
  await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({ teamId: 'hawks', practiceId: 'monday' }));
  expect(generate.mock.calls[0][0].data).toEqual({ durationMin: 60, focus: 'pace' });
});

test('a drill says when it needs more players than are available now', async () => {
  await openPractice();
  expect(await screen.findByText('Needs 3 players')).toBeTruthy();
  expect(screen.getByText('Minute 5–15')).toBeTruthy();
});

test("another coach's save shows at once while nothing is edited here", async () => {
  await (await openPractice()).receive(THEIRS);
  expect(await screen.findByText('30 min · 1 drill · 15 min over')).toBeTruthy();
});

test("edits made here outlast another coach's save, and replace it only when asked", async () => {
  const save = jest.fn(({ data }) => {
    if (data.baseUpdatedAt) throw new ApiFailure('refused', 409, { code: 'conflict', message: '' });
    return { ...THEIRS, ...data, updatedAt: '2027-01-04T12:00:00.000Z' };
  });
  const { receive } = await openPractice({ 'PUT /practices/monday': save });
  await press(/^Edit Carioca/);
  await press('One minute more');
  await receive(THEIRS);
  await press('Save');
  expect(save.mock.calls.map(([{ data }]) => data.baseUpdatedAt)).toEqual([PRACTICE.updatedAt]);
  await press('Save mine over it');
  await screen.findByText('Practice saved');
  expect(save.mock.calls[1][0].data).toEqual({
    date: '2027-01-04',
    items: [{ drillId: 'carioca', minutes: 6 }, PRACTICE.items[1]],
  });
});
