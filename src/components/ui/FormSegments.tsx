import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

interface FormSegmentsProps<Value> extends Omit<
  SegmentedControlProps<Value>,
  'value' | 'onChange'
> {
  /** The field's path in the surrounding `FormProvider`. */
  name: string;
  onChange?: (value: Value) => void;
}

export function FormSegments<Value extends string | number>({
  name,
  onChange,
  ...controlProps
}: FormSegmentsProps<Value>): ReactElement {
  const { field } = useController<FieldValues>({ name });
  return (
    <SegmentedControl<Value>
      {...controlProps}
      value={field.value}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}
