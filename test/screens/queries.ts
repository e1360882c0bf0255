import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getImage(name) {
  return screen.getByRole('img', { name });
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Returns the label of the text field that the app last moved the focus to. */
export function getFocusedFieldLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

export function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  return [announceForAccessibility, announceForAccessibilityWithOptions].flatMap((announce) =>
    jest.mocked(announce).mock.calls.map(([message]) => message),
  );
}

/** Returns the elements that React passes to the native side and that match `predicate`. */
export function findHostElements(predicate) {
  return screen.root.findAll((element) => typeof element.type === 'string' && predicate(element));
}

/** Returns the native container of the top screen. It has no role or label. */
export function getActiveScreen() {
  return findHostElements(
    ({ props }) => props.stackPresentation && props['aria-hidden'] === false,
  )[0];
}

/** Expects each text to be on the top screen at least once. */
export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}
