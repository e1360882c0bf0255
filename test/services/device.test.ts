import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Alert, Platform } from 'react-native';

import { playHapticTick, requestConfirmation } from '../../src/services/device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

const CONFIRMATION = {
  title: 'Delete “Pump”?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

function openConfirmation(overrides = {}) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(jest.fn());
  const answer = requestConfirmation({ ...CONFIRMATION, ...overrides });
  const [title, message, buttons, options] = alert.mock.lastCall;
  return { answer, title, message, buttons, options };
}

describe('playHapticTick', () => {
  const [usedEffect, unusedEffect, expectedArguments] = Platform.select({
    ios: [selectionAsync, performAndroidHapticsAsync, []],
    android: [performAndroidHapticsAsync, selectionAsync, [AndroidHaptics.Clock_Tick]],
  });

  it('plays only the effect that needs no permission on this platform', () => {
    playHapticTick();

    expect(usedEffect.mock.calls).toEqual([expectedArguments]);
    expect(unusedEffect).not.toHaveBeenCalled();
  });

  it('ignores a failure of the haptic engine', () => {
    const failure = Promise.reject(new Error('No haptic engine.'));
    failure.catch(jest.fn());
    const attachHandlers = jest.spyOn(failure, 'then');
    usedEffect.mockReturnValueOnce(failure);

    playHapticTick();

    expect(attachHandlers.mock.lastCall?.[1]).toEqual(expect.any(Function));
  });
});

describe('requestConfirmation', () => {
  it.each([
    [true, 'destructive'],
    [false, 'default'],
  ])('with isDestructive %s shows Cancel and then a %s button', (isDestructive, style) => {
    expect(openConfirmation({ isDestructive })).toMatchObject({
      title: CONFIRMATION.title,
      message: CONFIRMATION.message,
      buttons: [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Delete', style },
      ],
    });
  });

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves the %s button to %s', async (label, expectedAnswer) => {
    const { answer, buttons } = openConfirmation();

    buttons.find(({ text }) => text === label).onPress();

    expect(await answer).toBe(expectedAnswer);
  });

  it('resolves to false when the dialog is dismissed without a button', async () => {
    const { answer, options } = openConfirmation();

    options.onDismiss();

    expect(await answer).toBe(false);
  });
});
