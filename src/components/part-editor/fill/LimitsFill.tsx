import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Unit } from '../../../types/model';
import { Card } from '../../ui/Card';
import { FieldPair, FormField } from '../../ui/FormField';
import { FormSegments } from '../../ui/FormSegments';
import { Caption } from '../../ui/Text';
import { useErrorRefresh } from '../../ui/use-error-refresh';
import { FillForm } from './FillForm';
import { limitsFillSchema } from './fill-schemas';
import type { FillProps } from './fill-types';

const NOTATION_SEGMENTS = [
  { value: 'limits', label: 'Min and max' },
  { value: 'deviations', label: 'Deviations' },
];

function MinMaxFields({ unit }: { unit: Unit }): ReactElement {
  const fieldProps = { isDecimal: true, isSigned: true, onChangeText: useErrorRefresh(['max']) };
  return (
    <>
      <FieldPair>
        <FormField name="min" nextName="max" label={`Minimum size (${unit})`} {...fieldProps} />
        <FormField name="max" label={`Maximum size (${unit})`} {...fieldProps} />
      </FieldPair>
      <Caption>The nominal becomes the middle of the two limits.</Caption>
    </>
  );
}

function DeviationFields({ unit }: { unit: Unit }): ReactElement {
  const fieldProps = {
    isDecimal: true,
    isSigned: true,
    onChangeText: useErrorRefresh(['basicSize', 'lower']),
  };
  return (
    <>
      <FormField
        name="basicSize"
        nextName="upper"
        label="Basic size"
        suffix={unit}
        {...fieldProps}
      />
      <FieldPair>
        <FormField
          name="upper"
          nextName="lower"
          label="Upper deviation"
          suffix={unit}
          {...fieldProps}
        />
        <FormField name="lower" label="Lower deviation" suffix={unit} {...fieldProps} />
      </FieldPair>
      <Caption>{`Enter each deviation in ${unit}, with its sign. If both have the same sign, the nominal becomes the limit nearer the basic size.`}</Caption>
    </>
  );
}

function LimitsFields({ unit }: { unit: Unit }): ReactElement {
  const notation: string = useWatch({ name: 'notation' });
  return (
    <Card>
      <FormSegments name="notation" label="The drawing gives" segments={NOTATION_SEGMENTS} />
      {notation === 'limits' ? <MinMaxFields unit={unit} /> : <DeviationFields unit={unit} />}
    </Card>
  );
}

export function LimitsFill(props: FillProps): ReactElement {
  return (
    <FillForm
      {...props}
      title="Fill from limits"
      schema={limitsFillSchema}
      defaultValues={{
        notation: 'limits',
        min: '',
        max: '',
        upper: '',
        lower: '',
      }}
    >
      <LimitsFields unit={props.stack.unit} />
    </FillForm>
  );
}
