import { SESSIONS as SESSION_RECORDS } from '@hoops/core/plan/session.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { SessionScreen } from '../../app/player/training/SessionScreen';
import { renderSignedIn } from '../support/render';
import { CATALOGUE_ANSWERS, PLAN, SESSIONS, TODAY, changesOf } from './samples';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(async () => {}), deactivateKeepAwake() {} }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openSession(answers = CATALOGUE_ANSWERS) {
  const options = { params: { sessionId: 'session-1' }, records: changesOf(PLAN, SESSIONS), answers };
  const { workspace } = await renderSignedIn(SessionScreen, options);
  return () => workspace.records.get(SESSION_RECORDS, 'session-1');
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('the briefing says what to bring and why each drill is there', async () => {
  await openSession();
  expect(await screen.findByText('Ball, Hoop')).toBeOnTheScreen();
  expect(screen.getByText('Your yardstick for Shooting')).toBeOnTheScreen();
  expect(screen.getByText('One of your two lowest: Stamina')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Tired today' }));
  expect(screen.getByText('7 min · Target 14 of 35')).toBeOnTheScreen();
  expect(screen.queryByText('One of your two lowest: Stamina')).toBeNull();
});

test('a session runs to its summary without the catalogue, and keeps the screen awake', async () => {
  const stored = await openSession({});
  for (const name of ['Start session', 'Start now', 'Finish drill', 'Start now', 'Finish drill']) await press(name);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Shots made'), '51'));
  await press('Save result');
  expect(screen.getByText("You can't make more shots than you take.")).toBeOnTheScreen();
  for (const name of ['One less', 'Save result', 'Skip drill']) await press(name);

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  expect(stored()).toMatchObject({
    status: 'done',
    completedOn: TODAY,
    items: [{ outcome: 'done' }, { madeReps: 50 }, { outcome: 'skipped' }],
  });
});

test('a result that looks mistyped is saved only after a question', async () => {
  const stored = await openSession({});
  for (const name of ['Start session', 'Start now', 'Finish drill', 'Start now', 'Finish drill']) await press(name);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Shots made'), '20'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Shots taken'), '500'));
  await press('Save result');
  expect(screen.getByText('Is 20 of 500 right?')).toBeOnTheScreen();
  await press('Change it');
  expect(stored().items[1].outcome).toBeUndefined();

  for (const name of ['Save result', 'Save it']) await press(name);
  expect(stored().items[1]).toMatchObject({ madeReps: 20, attempts: 500 });
});

test('the timer has moved on after 45 s in the background', async () => {
  await openSession({});
  await press('Start session');
  jest.setSystemTime(Date.now() + 45_000);
  expect(await screen.findByText('3:25')).toBeOnTheScreen();
});
