// What a browser cannot show: native styles, the keyboard, the back button, the splash screen.
import { renderApp } from '../../dev/jest/render-app';
import '../../dev/jest/phone-styles';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, StyleSheet, TextInput } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { RoleCard } from '@/features/auth/components/RoleCard';
import { openLocalStore } from '@/lib/database/localStore';
import { addStudent, saveSession } from '@/sync/writes';
import { createFakePushGateway } from '../../dev/fake-push-gateway';
import { assessmentOf } from '../../dev/sync/fixtures';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const emit = (name, event = {}) => act(async () => DeviceEventEmitter.emit(name, event));
const showKeyboard = () => emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 240 } });
const hideKeyboard = () => emit('keyboardDidHide', { endCoordinates: { screenY: 640, height: 0 } });

beforeEach(() => jest.spyOn(Keyboard, 'dismiss').mockClear());
afterEach(hideKeyboard);

test('the splash screen stays while the database opens', async () => {
  const storesOpened = [];
  SplashScreen.hide.mockImplementationOnce(() => storesOpened.push(openLocalStore.mock.calls.length));
  await renderApp();
  await screen.findByText('Add your first student');
  expect(storesOpened).toEqual([1]);
});

test('a sheet or a dialog opened over the keyboard puts it away, and the sheet then asks for its own', async () => {
  const { t } = await renderApp();
  await showKeyboard();
  await fireEvent.press(await screen.findByTestId('add-student'));
  const name = await screen.findByLabelText(t('students:profile.name'));
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  expect(name).toHaveProp('autoFocus', false);

  TextInput.prototype.focus.mockClear();
  await hideKeyboard();
  await showKeyboard();
  await fireEvent.changeText(name, 'Yusuf');
  await emit('hardwareBackPress');
  await screen.findByTestId('dialog');
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(2);
  await hideKeyboard();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);

  await emit('hardwareBackPress');
  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(screen.getByDisplayValue('Yusuf')).toBeOnTheScreen();
});

test('back leaves the screen in front, and not a sheet that it covers', async () => {
  const pushGateway = createFakePushGateway();
  const data = {};
  async function fill(store) {
    const session = assessmentOf(await addStudent(store, 'Maryam'));
    Object.assign(data, { studentId: session.studentId, sessionId: session.id });
    await saveSession(store, session);
  }
  const { t } = await renderApp({ fill, pushGateway });
  await screen.findByText('Maryam');
  await fireEvent.press(await screen.findByTestId('add-student'));
  await fireEvent.changeText(await screen.findByLabelText(t('students:profile.name')), 'Yusuf');
  await act(async () => pushGateway.phone.open({ title: '', data }));
  await screen.findByTestId('session-detail');

  await emit('hardwareBackPress');
  expect(screen.queryByTestId('session-detail', { includeHiddenElements: true })).toBeNull();
  expect(await screen.findByDisplayValue('Yusuf')).toBeOnTheScreen();
});

test('a screen keeps one native parent for its content, above a keyboard that was already up', async () => {
  await showKeyboard();
  await render(<Screen testID="screen" />);
  const [content] = screen.getByTestId('screen').children;
  expect(content).toHaveProp('collapsable', false);
  expect(content).toHaveStyle({ paddingBottom: 240 });
  await hideKeyboard();
  expect(content).toHaveStyle({ paddingBottom: 0 });
});

test('a border has the same width in every colour', async () => {
  await render(<RoleCard role="parent" selected={false} />);
  expect(screen.getByRole('radio')).toHaveStyle({ borderWidth: 2, borderColor: '#e2e8f0' });
});

test.each([{}, { variant: 'hero' }, { numberOfLines: 1 }, { selectable: true }])(
  'text with %j has room for the dots under a final ي',
  async (props) => {
    await render(<Text {...props}>علي</Text>);
    const {
      fontSize,
      lineHeight,
      paddingBottom = 0,
    } = StyleSheet.flatten(screen.getByText('علي').props.style);
    // Readex Pro's line is 1.25 em, of which 0.25 is below the baseline; the dots reach 0.482.
    const below = 0.25 * fontSize + (lineHeight - 1.25 * fontSize) / 2 + paddingBottom;
    expect(below).toBeGreaterThanOrEqual(0.482 * fontSize);
  },
);

test('an alert is read out, and again when it changes', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await render(<Text role="alert">Too long</Text>);
  await screen.rerender(<Text role="alert">Too long</Text>);
  await screen.rerender(<Text role="alert">Empty</Text>);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too long'], ['Empty']]);
});
