import type { ReactElement } from 'react';

import { ISO_2768_CLASSES } from '../../../utils/iso2768';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { FormSegments } from '../../ui/FormSegments';
import { Caption } from '../../ui/Text';
import { useErrorRefresh } from '../../ui/use-error-refresh';
import { FillForm } from './FillForm';
import { iso2768FillSchema } from './fill-schemas';
import type { FillProps } from './fill-types';

const CLASS_SEGMENTS = ISO_2768_CLASSES.map((value) => ({ value, label: value }));

function GeneralToleranceFields(): ReactElement {
  const refreshSizeError = useErrorRefresh(['basicSize']);
  return (
    <Card>
      <FormField name="basicSize" label="Basic size" suffix="mm" isDecimal />
      <FormSegments
        name="toleranceClass"
        label="Class"
        segments={CLASS_SEGMENTS}
        onChange={refreshSizeError}
      />
      <Caption>
        General tolerances for linear sizes, from ISO 2768-1:1989. The classes are fine (f), medium
        (m), coarse (c) and very coarse (v).
      </Caption>
    </Card>
  );
}

export function Iso2768Fill(props: FillProps): ReactElement {
  return (
    <FillForm
      {...props}
      title="ISO 2768"
      schema={iso2768FillSchema}
      defaultValues={{ toleranceClass: 'm' }}
    >
      <GeneralToleranceFields />
    </FillForm>
  );
}
