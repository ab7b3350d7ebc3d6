import { newPlay } from '@hoops/core/board/formations.ts';
import { BOARD_VIEWS } from '@hoops/core/board/picture.ts';
import { spot } from '@hoops/core/court/spots.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ApiFailure } from '@/api/failure';
import { PlayNews } from '@/components/plays/PlayNews';
import { draftsOf } from '@/offline/playDrafts';
import { BoardScreen } from '../app/coach/plays/BoardScreen';
import { PlaySheetScreen } from '../app/coach/plays/PlaySheetScreen';
import { renderSignedIn } from './support/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

// Lists and sheets go on updating on timers, which must not fire between a test's steps.
jest.useFakeTimers();

const PIXELS_PER_METRE = 20;
const PLAY = {
  id: 'p',
  teamId: 't',
  name: 'Swing',
  frames: newPlay(),
  sharedAt: null,
  updatedAt: '2027-01-05T10:00:00.000Z',
};
const params = { teamId: 't', playId: 'p' };
const reads = {
  'GET /health': {},
  'GET /teams': { items: [{ id: 't', name: 'Sample Hawks', role: 'head', isPro: false }] },
  'GET /teams/t/plays': { items: [PLAY] },
};

async function openBoard(answers = {}) {
  const rendered = await renderSignedIn(BoardScreen, {
    params,
    answers: { ...reads, ...answers },
    routes: ['Paywall'],
  });
  const layout = { width: BOARD_VIEWS.full.width * PIXELS_PER_METRE, height: 700 };
  fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout } });
  await act(async () => {});
  return { ...rendered, drafts: () => draftsOf(rendered.workspace.values, 't') };
}

/** The draft is written once an edit has been painted. */
const paint = () => act(() => jest.advanceTimersByTimeAsync(40));

async function touch(from, to, ending = State.END) {
  const [start, end] = [from, to]
    .map(spot)
    .map(({ x, y }) => ({ x: (x + 1) * PIXELS_PER_METRE, y: (y + 1) * PIXELS_PER_METRE }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('board'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: ending, ...end },
    ]),
  );
}

async function stroke(...gesture) {
  await touch(...gesture);
  await paint();
}

async function press(name) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
  await paint();
}

test('a stroke goes into a draft, and undoing it takes the draft away', async () => {
  const { drafts } = await openBoard();
  await stroke('top', 'rightWing');
  expect(screen.getByText('Frame 1: 1 passes to 2')).toBeOnTheScreen();
  expect(drafts()).toMatchObject([{ name: 'Swing', baseUpdatedAt: PLAY.updatedAt }]);
  await press('Undo');
  expect(drafts()).toEqual([]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a stroke that the system cuts off draws nothing', async () => {
  const { drafts } = await openBoard();
  await stroke('top', 'rightWing', State.CANCELLED);
  expect(drafts()).toEqual([]);
});

test("a frame's note and pace are kept as they are set", async () => {
  const { drafts } = await openBoard();
  fireEvent.press(screen.getByRole('radio', { name: 'Frame 1' }));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Wait for the screen ');
  fireEvent.press(screen.getByRole('radio', { name: 'Slow' }));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wait for the screen ');
  await paint();
  expect(drafts()[0].frames[0]).toMatchObject({ caption: 'Wait for the screen', pace: 'slow' });
});

test('what is drawn while a save is under way stays in the draft, on the new base', async () => {
  let answer;
  const updatedAt = '2027-01-06T10:00:00.000Z';
  const { drafts } = await openBoard({
    'PUT /plays/p': ({ data }) => new Promise((resolve) => (answer = () => resolve({ ...PLAY, ...data, updatedAt }))),
  });
  await stroke('top', 'rightWing');
  await press('Save');
  await waitFor(() => expect(answer).toBeDefined());
  await stroke('leftWing', 'midLane');
  await act(async () => answer());
  await waitFor(() => expect(drafts()).toMatchObject([{ baseUpdatedAt: updatedAt }]));
  expect(drafts()[0].frames[0].lines).toHaveLength(2);
});

test('a stroke that is not painted yet survives the answer to a save, and leaving the board', async () => {
  let answer;
  let stored = PLAY;
  const updatedAt = '2027-01-06T10:00:00.000Z';
  const { drafts } = await openBoard({
    'GET /teams/t/plays': () => ({ items: [stored] }),
    'PUT /plays/p': ({ data }) =>
      new Promise((resolve) => (answer = () => resolve((stored = { ...PLAY, ...data, updatedAt })))),
  });
  await stroke('top', 'rightWing');
  await press('Save');
  await waitFor(() => expect(answer).toBeDefined());
  await touch('leftWing', 'midLane');
  await act(async () => answer());
  await act(() => jest.advanceTimersByTimeAsync(0));
  await paint();
  expect(drafts()).toMatchObject([{ baseUpdatedAt: updatedAt }]);
  await touch('rightCorner', 'rightBlock');
  screen.unmount();
  await paint();
  expect(drafts()[0].frames.flatMap(({ lines }) => lines)).toHaveLength(3);
});

test('the limit leads to the paywall and keeps the drawing', async () => {
  const { drafts, navigation } = await openBoard({
    'PUT /plays/p': () => Promise.reject(new ApiFailure('refused', 403, { code: 'playLimit', message: 'Full' })),
  });
  await stroke('top', 'rim');
  await press('Save');
  await press('See Pro');
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { teamId: 't' } });
  expect(drafts()[0].frames[0].lines).toMatchObject([{ kind: 'shot' }]);
});

test("printing hands the phone's printer a page with the name as text", async () => {
  const answers = { ...reads, 'GET /teams/t/plays': { items: [{ ...PLAY, name: '<b>Swing</b>' }] } };
  await renderSignedIn(PlaySheetScreen, { params, answers });
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('<h1>&lt;b&gt;Swing&lt;/b&gt;</h1>') });
});

test('Train names the newest shared play and opens it', async () => {
  const items = ['Horns', 'Floppy'].map((name) => ({
    id: name,
    teamId: 't',
    name,
    teamName: 'Sample Hawks',
    sharedAt: PLAY.updatedAt,
  }));
  const { navigation } = await renderSignedIn(PlayNews, {
    answers: { 'GET /plays/news': { items } },
    routes: ['SharedPlay'],
  });
  await press('New play: Horns, From Sample Hawks · 1 more');
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'SharedPlay', params: { teamId: 't', playId: 'Horns' } });
});
