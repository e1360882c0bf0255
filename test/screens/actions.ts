import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getActiveScreen, getButton, getField } from './queries';
import { advanceTime } from './render-app';

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function selectOption(name) {
  return pressControl(name, 'radio');
}

export async function selectMenuItem(name) {
  await pressControl('Stack menu');
  await pressControl(name, 'menuitem');
}

/** Enters each text in the field with its key as the label, and then leaves the field. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = getField(label);
    fireEvent.changeText(field, String(text));
    fireEvent(field, 'blur');
    await advanceTime();
  }
}

export async function submitForm(textsByLabel = {}) {
  await fillFields(textsByLabel);
  await pressControl('Save');
}

export async function pressReturnKey(label) {
  fireEvent(getField(label), 'submitEditing');
  await advanceTime();
}

/** Presses twice before any promise settles. */
export async function pressTwice(name) {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Starts the swipe at its callback, because the native gesture and layout do not run in Jest. */
export function swipeRow(name) {
  fireEvent(getButton(name), 'swipeableOpenStartDrag');
}

/** Presses Android's back button, or swipes the screen away on iOS. */
export async function dismissScreen() {
  const { props } = getActiveScreen();
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  await act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : handleSwipe({ nativeEvent: { dismissCount: 1 } }),
  );
  await advanceTime();
}

/** Creates a stack from the list. `gapMin` or `gapMax` may be null. */
export async function enterStack({ name, gapMin, gapMax, decimals = 3, kFactor = 3 }) {
  await pressControl('New stack');
  for (const [limitName, limit] of [
    ['Minimum', gapMin],
    ['Maximum', gapMax],
  ]) {
    if (limit === null) await pressControl(`No ${limitName.toLowerCase()}`, 'checkbox');
    else await fillFields({ [`${limitName} (mm)`]: limit });
  }
  await selectOption(String(decimals));
  await submitForm({ Name: name, 'RSS coverage factor k': kFactor });
}

/** Adds a part from the Loop screen. */
export async function enterPart(part) {
  await pressControl('Add part');
  if (part.direction === 'take') await selectOption('Takes from gap');
  if (part.distribution === 'uniform') await selectOption('Uniform');
  if (part.sensitivity !== 1) {
    await pressControl('More');
    await fillFields({ Sensitivity: part.sensitivity });
  }
  await submitForm({
    Name: part.name,
    Nominal: part.nominal,
    'Plus tolerance': part.plusTol,
    'Minus tolerance': part.minusTol,
  });
}
