import { type NativeStackNavigationProp, useNavigation } from 'expo-router';
import { type ParamListBase, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../services/services-context';

/** Returns a function that closes this screen. A second call does not close the screen below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/**
 * Asks before a swipe or Android's back button discards unsaved edits. While a form shows an inner
 * step, they call `closeStep` instead. Returns the function that leaves without asking: it closes
 * the form, or runs `navigate`.
 */
export function useFormExit(
  isDirty: boolean,
  closeStep?: () => void,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { requestConfirmation } = useServices();
  const isExitApproved = useRef(false);

  usePreventRemove(isDirty || closeStep !== undefined, async ({ data }) => {
    if (closeStep) return closeStep();
    if (!isExitApproved.current) {
      isExitApproved.current = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    }
    if (isExitApproved.current) navigation.dispatch(data.action);
  });

  return (navigate = closeScreen) => {
    isExitApproved.current = true;
    navigate();
  };
}

/** Runs `onOpened` once the sheet has opened. Focusing a field earlier can break scrolling. */
export function useSheetOpened(onOpened: () => void): void {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const handleOpened = useEffectEvent(onOpened);
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) handleOpened();
      }),
    [navigation],
  );
}
