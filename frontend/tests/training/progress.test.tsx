import { addDays } from '@hoops/core/dates.ts';
import { screen } from '@testing-library/react-native';
import { ProgressScreen } from '../../app/player/training/ProgressScreen';
import { renderSignedIn } from '../support/render';
import { CATALOGUE_ANSWERS, SESSIONS, TODAY, sampleItem } from './samples';

const trained = (makes) =>
  makes.map((madeReps, index) => {
    const completedOn = addDays(TODAY, 4 * (index - makes.length));
    const items = [{ ...sampleItem('five-spot-mid-range'), madeReps, outcome: 'done' }];
    const record = {
      ...SESSIONS[0],
      id: completedOn,
      status: 'done',
      items,
      completedOn,
      completedAt: `${completedOn}T12:00:00.000Z`,
    };
    return { kind: 'session', record };
  });

test('with no training it says what is needed', async () => {
  await renderSignedIn(ProgressScreen);
  expect(screen.getByText('Nothing to judge yet')).toBeOnTheScreen();
  expect(screen.getByText(/possible in 14 days at the earliest/)).toBeOnTheScreen();
});

test('falling results read as slipping, with their figures and a next step', async () => {
  await renderSignedIn(ProgressScreen, {
    records: trained([30, 28, 29, 29, 20, 21, 19, 20]),
    answers: CATALOGUE_ANSWERS,
  });
  expect(screen.getByText('Slipping')).toBeOnTheScreen();
  expect(await screen.findByText('58% earlier, 40% lately')).toBeOnTheScreen();
  expect(screen.getByText(/Your next plan lowers the targets/)).toBeOnTheScreen();
});
