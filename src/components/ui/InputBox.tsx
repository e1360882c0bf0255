import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useFieldStyles } from './field-styles';
import { getLongNumberFontScale } from './font-scale';
import { useColors } from './theme-context';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A framed text input, without a visible label or error. */
export function InputBox({
  isInvalid = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}
    >
      {leading}
      <TextInput
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={getLongNumberFontScale(inputProps.value)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          Boolean(leading) && styles.inputAfterPrefix,
          Boolean(trailing) && styles.inputBeforeSuffix,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}
