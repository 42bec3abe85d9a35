import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { openApp, press } from '../testing/phone';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

it('ticks under the thumb and sends the edit when a chip is tapped', async () => {
  const submitChanges = jest.fn(() => []);
  await openApp('/trips', { answers: { submitChanges } });
  fireEvent.press((await screen.findAllByTestId('purpose-chip'))[0]!);
  await screen.findByText(/^Trip marked as/);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(submitChanges).toHaveBeenCalledWith({
    body: { changes: [expect.objectContaining({ entity: 'trip' })] },
  });
});

if (Platform.OS === 'android') {
  it("ends selecting on Android's back button, and stays in the app", async () => {
    await openApp('/trips');
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await press('Select');
    act(() => expect((listening.mock.lastCall![1] as () => boolean)()).toBe(true));
    expect(screen.queryByText('Select trips')).toBeNull();
  });
}
