import { useEffect, useState } from 'react';

import { useStackState } from '../../services/services-context';
import { BURST_INTERVAL_MS } from '../../utils/undo-history';

/**
 * Returns `value`, but holds its old value until a burst of stepper taps has ended. A line that
 * appears above the steppers during the burst would move them from under the finger.
 */
export function useValueAfterBurst<Value>(value: Value): Value {
  const burst = useStackState(({ history }) => history.burst);
  const [heldValue, setHeldValue] = useState(value);
  if (!burst && heldValue !== value) setHeldValue(value);

  useEffect(() => {
    if (!burst || heldValue === value) return;
    const timer = setTimeout(() => setHeldValue(value), BURST_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [burst, heldValue, value]);

  return heldValue;
}
