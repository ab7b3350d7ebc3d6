import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { ask } from '@/context/overlays';
import { renderSignedIn } from '../support/render';

const SheetWithField = () => (
  <Sheet visible title="Result" onClose={() => {}}>
    <Field label="Makes" inputMode="numeric" error="Too many" />
  </Sheet>
);

beforeEach(() => {
  jest.useFakeTimers();
  return renderSignedIn(SheetWithField);
});

test('a sheet moves above the keyboard', async () => {
  const [room] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => {
    await room.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 44, width: 390, height: 800 } } });
    DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 544, height: 300 } });
  });
  expect(room).toHaveStyle({ paddingBottom: 300 });
  expect(within(room).getByLabelText('Makes')).toBeOnTheScreen();
});

test('a question over a sheet needs no second modal on iOS, and the system gesture answers no', async () => {
  let answer;
  act(() => void (answer = ask({ title: 'Discard?', confirmLabel: 'Discard' })));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  fireEvent(screen.getByText('Discard?'), Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');
  expect(await answer).toBe(false);
  expect(screen.getByLabelText('Makes')).toBeOnTheScreen();
});

test('a number field has a button that closes its pad, and tells a screen reader its error', () => {
  expect(screen.getByHintText('Too many')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});
