import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from './FieldError';
import { InputBox } from './InputBox';
import { SignButton } from './SignButton';
import { Caption, Text } from './Text';
import { useFieldStyles } from './field-styles';
import { getLongNumberFontScale, MaxFontScaleContext } from './font-scale';
import { layoutStyles } from './layout-styles';
import { SPACING } from './theme';
import { type TextFieldOptions, useTextField } from './use-text-field';

interface FormFieldProps extends TextFieldOptions {
  label: string;
  placeholder?: string;
  prefix?: string;
  suffix?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  isSigned?: boolean;
  isMultiline?: boolean;
}

const MIN_PAIRED_FIELD_WIDTH = 140;

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  suffixBeforeButton: { paddingRight: 0 },
});

/** A text field of the surrounding `FormProvider`, with its label and its error. */
export function FormField({
  label,
  placeholder,
  prefix,
  suffix,
  hint,
  isSigned = false,
  isMultiline = false,
  ...options
}: FormFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { inputProps, errorMessage } = useTextField(options);
  const leading = prefix && (
    <Text variant="heading" weight="regular" color="textMuted" style={fieldStyles.prefix}>
      {prefix}
    </Text>
  );
  const trailing = (suffix || isSigned) && (
    <>
      {suffix && (
        <Text color="textMuted" style={[fieldStyles.suffix, isSigned && styles.suffixBeforeButton]}>
          {suffix}
        </Text>
      )}
      {isSigned && (
        <SignButton
          fieldLabel={label}
          text={inputProps.value}
          onChangeText={inputProps.onChangeText}
        />
      )}
    </>
  );
  return (
    <View style={layoutStyles.compactColumn}>
      <Caption>{label}</Caption>
      <MaxFontScaleContext value={getLongNumberFontScale(inputProps.value)}>
        <InputBox
          {...inputProps}
          aria-label={label}
          placeholder={placeholder}
          multiline={isMultiline}
          leading={leading}
          trailing={trailing}
        />
      </MaxFontScaleContext>
      <FieldError message={errorMessage} />
      {hint && !errorMessage && <Caption>{hint}</Caption>}
    </View>
  );
}

/** Two fields side by side, or one above the other on a narrow screen or under large text. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const itemStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_PAIRED_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.pair}>
      <View style={itemStyle}>{children[0]}</View>
      <View style={itemStyle}>{children[1]}</View>
    </View>
  );
}
