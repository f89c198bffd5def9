import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { useSession } from '@/lib/session';
import { PlayerSignInScreen } from './player-sign-in-screen';

jest.mock('@/api/pathway-sign-in', () => ({
  requestCode: async () => {},
  verifyCode: async () => 'ticket',
}));

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button returns to the e-mail as typed, and only then leaves', async () => {
  useSession.setState({ device: { server: 'https://gainline.example.org' } });
  renderRouter({ index: () => null, 'player-sign-in': PlayerSignInScreen });
  act(() => router.push('/player-sign-in'));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'noor@example.org');

  press('Send code');
  await screen.findByText('Enter your code');
  pressBack();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.org');

  press('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  press('Continue');
  await screen.findByText('One last check');
  pressBack();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.org');

  pressBack();
  expect(screen).toHavePathname('/');
});
