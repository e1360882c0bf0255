import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { Iso2768Fill } from './Iso2768Fill';
import { Iso286Fill } from './Iso286Fill';
import { LimitsFill } from './LimitsFill';
import type { FillProps, FillSource } from './fill-types';

interface FillStepProps extends FillProps {
  source: FillSource;
  onSourceChange: (source: FillSource) => void;
}

export function FillStep({ source, onSourceChange, ...props }: FillStepProps): ReactElement {
  if (source === 'Limits') return <LimitsFill {...props} />;
  if (props.stack.unit === 'mm') {
    return source === 'ISO 2768' ? <Iso2768Fill {...props} /> : <Iso286Fill {...props} />;
  }
  return (
    <FormScreen title={source} cancelAction={{ label: 'Back', onPress: props.onBack }}>
      <EmptyState
        picture="ruler-square"
        title="This table is metric"
        message="Its values are in millimetres, and this stack is in inches. Enter the part’s limits in inches instead."
      >
        <Button label="Fill from limits" onPress={() => onSourceChange('Limits')} />
      </EmptyState>
    </FormScreen>
  );
}
