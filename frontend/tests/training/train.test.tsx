import { fireEvent, screen } from '@testing-library/react-native';
import { PlanNotes } from '@/components/training/PlanNotes';
import { TrainScreen } from '../../app/player/training/TrainScreen';
import { SAMPLE_ACCOUNT, renderSignedIn } from '../support/render';
import { CATALOGUE_ANSWERS, PLAN, SESSIONS, changesOf } from './samples';

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const allowance = (remaining, blockedUntil = null) => ({ limit: 2, remaining, resetsAt: inHours(100), blockedUntil });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('generating syncs first, then shows four sessions and the cooldown', async () => {
  const calls = [];
  let left = allowance(2);
  await renderSignedIn(TrainScreen, {
    answers: {
      ...CATALOGUE_ANSWERS,
      'GET /health': {},
      'GET /plans/allowance': () => left,
      'GET /sync': () => calls.push('sync') && { items: [], cursor: '1', user: SAMPLE_ACCOUNT, serverTime: inHours(0) },
      'POST /plans': () =>
        calls.push('generate') && { ...PLAN, sessions: SESSIONS, allowance: (left = allowance(1, inHours(23.5))) },
    },
  });
  await screen.findByText('2 generations left this week');
  press('Generate plan');

  expect(await screen.findByRole('button', { name: /^Next in 23:[23]\d:\d\d$/ })).toBeDisabled();
  expect(screen.getAllByTestId('session')).toHaveLength(4);
  expect(screen.getByText('1 generation left this week')).toBeOnTheScreen();
  expect(calls).toEqual(['sync', 'generate']);
});

test('generating without a connection says so', async () => {
  await renderSignedIn(TrainScreen);
  press('Generate plan');
  expect(await screen.findByText(/^You're offline\. Try again/)).toBeOnTheScreen();
});

test('a used-up allowance counts down in days and leads to the paywall', async () => {
  const answers = { 'GET /plans/allowance': allowance(0, inHours(99.5)) };
  const { navigation } = await renderSignedIn(TrainScreen, { answers, routes: ['Paywall'] });
  await screen.findByRole('button', { name: 'Next in 4 days 3 h' });
  press('Wait less with Pro');
  expect(navigation.getCurrentRoute().name).toBe('Paywall');
});

test('a week with nothing left to replace cannot be generated again', async () => {
  const started = SESSIONS.map((session) => ({ ...session, status: 'in_progress' }));
  const { navigation } = await renderSignedIn(TrainScreen, { records: changesOf(PLAN, started), routes: ['Session'] });
  expect(screen.getByRole('button', { name: 'Generate plan' })).toBeDisabled();
  press('Resume session');
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Session', params: { sessionId: 'session-1' } });
});

test('a skill that the gear rules out is named, with what it needs', async () => {
  await renderSignedIn(() => <PlanNotes notes={[{ kind: 'ruledOut', topic: 'freeThrows', missing: ['hoop'] }]} />);
  expect(screen.getByText('Free throws: not in this plan. You would need: Hoop.')).toBeOnTheScreen();
});
