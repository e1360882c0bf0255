import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';

import { NO_VALUE } from '../../../utils/format-number';
import { formatEnteredSpan, formatPartSize } from '../../../utils/format-result';
import { getPartLimits } from '../../../utils/part-size';
import { FormScreen } from '../../ui/FormScreen';
import { HeadlineValue } from '../../ui/HeadlineValue';
import { Caption } from '../../ui/Text';
import type { Conversion, FillProps } from './fill-types';

type FillValues = Record<string, string>;

interface FillFormProps extends Omit<FillProps, 'basicSizeText'> {
  title: string;
  schema: z.ZodType<Conversion, FillValues>;
  defaultValues: FillValues;
  children: ReactNode;
}

/** A step of the part editor that converts drawing notation, and shows the result before its use. */
export function FillForm({
  title,
  schema,
  defaultValues,
  stack: { decimals, unit },
  onUse,
  onBack,
  children,
}: FillFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const { data: conversion, error } = schema.safeParse(useWatch({ control: form.control }));
  const size = conversion?.size;
  return (
    <FormScreen
      title={title}
      cancelAction={{ label: 'Back', onPress: onBack }}
      submitAction={{ label: 'Use', onPress: () => form.handleSubmit(onUse)() }}
      pinnedContent={
        <View accessible>
          <Caption>Limits</Caption>
          <HeadlineValue
            variant="subtitle"
            value={size ? formatEnteredSpan(getPartLimits(size), decimals) : NO_VALUE}
            suffix={size && unit}
            color={size ? 'text' : 'textMuted'}
          />
          <Caption>
            {size ? `Fills in ${formatPartSize(size, decimals)}` : error?.issues[0]?.message}
          </Caption>
        </View>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}
