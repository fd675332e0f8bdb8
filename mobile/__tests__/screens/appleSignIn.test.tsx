import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { requireAccount } from '@/stores/access';
import { closePrompt } from '@/stores/prompts';
import { keepSession } from '@/stores/signIn';
import { APPLE, startFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));

let action;
beforeEach(async () => {
  startFakeApi();
  action = jest.fn();
  closePrompt('signIn', false);
  await keepSession(null);
  renderScreen(
    <Button
      label="Act"
      onPress={async () => (await requireAccount()) && action()}
    />
  );
  fireEvent.press(screen.getByText('Act'));
  await screen.findByLabelText('E-mail address');
});

if (Platform.OS === 'ios') {
  const tapApple = async () =>
    fireEvent.press(await screen.findByTestId('apple-sign-in'));

  test('a refusal shows its reason with the prompt open, and a retry resumes the action', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'stale' });
    await tapApple();
    expect(await screen.findByText(APPLE.refusal)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();

    signInAsync.mockResolvedValue({ identityToken: APPLE.token });
    await tapApple();
    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
    expect(signInAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce: APPLE.nonce })
    );
  });
} else {
  test('Android offers the e-mail code alone', async () => {
    await screen.findByText('Send me a code');
    expect(screen.queryByTestId('apple-sign-in')).toBeNull();
  });
}
