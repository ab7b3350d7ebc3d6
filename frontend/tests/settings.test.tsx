import { fireEvent, screen } from '@testing-library/react-native';
import { currentAccount } from '@/offline/accountRecords';
import { SettingsScreen } from '../app/common/account/SettingsScreen';
import { renderSignedIn } from './support/render';

test('a setting is stored as soon as it is changed', async () => {
  const { workspace } = await renderSignedIn(SettingsScreen);
  fireEvent.press(screen.getByRole('radio', { name: 'Advanced' }));
  fireEvent.changeText(screen.getByLabelText('Name'), '  Sample Guard ');
  expect(screen.getByRole('radio', { name: 'Advanced' })).toBeChecked();
  expect(currentAccount(workspace.records)).toMatchObject({ level: 'advanced', displayName: 'Sample Guard' });
});

test('an empty name and the last focus skill are not saved', async () => {
  const { workspace } = await renderSignedIn(SettingsScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Shooting' }));
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.getByText(/Keep at least one/)).toBeOnTheScreen();
  expect(workspace.records.pendingEdits()).toEqual([]);
});
