import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { Direction, Distribution } from '../../types/model';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { FormSegments } from '../ui/FormSegments';
import type { Segment } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import type { PartFormValues } from './part-schema';

const DIRECTION_SEGMENTS: Segment<Direction>[] = [
  { value: 'add', label: 'Adds to gap', icon: 'plus' },
  { value: 'take', label: 'Takes from gap', icon: 'minus' },
];

const DISTRIBUTION_SEGMENTS: Segment<Distribution>[] = [
  { value: 'normal', label: 'Normal', icon: 'chart-bell-curve' },
  { value: 'uniform', label: 'Uniform', icon: 'rectangle-outline' },
];

export function IdentityFields(): ReactElement {
  return (
    <Card>
      <FormField name="name" nextName="nominal" label="Name" />
      <FormSegments
        name="direction"
        label="When this part gets bigger, it"
        segments={DIRECTION_SEGMENTS}
      />
    </Card>
  );
}

export function ProcessFields(): ReactElement {
  const { field } = useController<PartFormValues, 'locked'>({ name: 'locked' });
  return (
    <Card>
      <FormSegments name="distribution" label="Distribution" segments={DISTRIBUTION_SEGMENTS} />
      <SwitchRow
        label="Locked"
        description="Allocation leaves this part as it is."
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
