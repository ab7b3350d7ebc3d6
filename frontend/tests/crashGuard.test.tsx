import { fireEvent, screen } from '@testing-library/react-native';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Txt } from '@/components/ui/Txt';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { act } from 'react';
import { renderSignedIn } from './support/render';

test('a screen that throws offers a way back, and its draft is there on the next try', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    const [draft] = useDeviceValue('draft');
    if (draft && broken) throw new Error('planted');
    return <Txt>{draft}</Txt>;
  }
  const onBack = jest.fn();
  const { workspace } = await renderSignedIn(() => (
    <CrashGuard onBack={onBack}>
      <Fragile />
    </CrashGuard>
  ));
  await act(() => workspace.values.set('draft', 'Horns'));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(onBack).toHaveBeenCalled();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Horns')).toBeOnTheScreen();
});
