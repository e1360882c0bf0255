import { useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController, useFormContext } from 'react-hook-form';
import { Keyboard, Platform, type TextInput } from 'react-native';

import type { InputBoxProps } from './InputBox';

export interface TextFieldOptions {
  /** The field's path in the surrounding `FormProvider`. */
  name: string;
  /** The field that the keyboard's Next key moves to. Without it, the key closes the keyboard. */
  nextName?: string;
  isDecimal?: boolean;
  /** Typing replaces the text. The default is true for a decimal field. */
  selectsOnFocus?: boolean;
  onChangeText?: (text: string) => void;
}

interface TextFieldBinding {
  inputProps: InputBoxProps & { value: string; onChangeText: (text: string) => void };
  errorMessage: string | undefined;
}

/** Longer text is validated as it changes, so that an oversized paste is refused at once. */
const IMMEDIATE_VALIDATION_LENGTH = 40;

/** Connects an `InputBox` to a form field. Typed text is never rewritten or truncated. */
export function useTextField({
  name,
  nextName,
  isDecimal = false,
  selectsOnFocus = isDecimal,
  onChangeText,
}: TextFieldOptions): TextFieldBinding {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController<FieldValues>({ name });
  const [isEditing, setIsEditing] = useState(false);
  const text: string = field.value;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => inputRef.current, []);
  // An edit in progress, such as a sign set before the first digit, must not be typed over.
  const selectsText = selectsOnFocus && !isEditing;
  return {
    errorMessage: fieldState.error?.message,
    inputProps: {
      ref: inputRef,
      value: text,
      isInvalid: fieldState.invalid,
      accessibilityHint: fieldState.error?.message,
      inputMode: isDecimal ? 'decimal' : 'text',
      selectTextOnFocus: selectsText,
      onFocus: () => {
        // iOS applies selectTextOnFocus to a focus() call, but not to a tap.
        if (selectsText && Platform.OS === 'ios') {
          requestAnimationFrame(() => inputRef.current?.setSelection(0, text.length));
        }
      },
      // On iOS this also adds a toolbar with that key to the decimal pad, which has no return key.
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: () => (nextName ? setFocus(nextName) : Keyboard.dismiss()),
      onChangeText: (changedText) => {
        setIsEditing(true);
        field.onChange(changedText);
        onChangeText?.(changedText);
        // In 'onTouched' mode, the first blur starts a field's validation.
        if (changedText.length > IMMEDIATE_VALIDATION_LENGTH) field.onBlur();
      },
      onBlur: () => {
        setIsEditing(false);
        // Passing through an empty field is not an error until Save.
        if (text !== '' || fieldState.isDirty) field.onBlur();
      },
    },
  };
}
