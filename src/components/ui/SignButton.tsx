import type { ReactElement } from 'react';

import { toggleSign } from '../../utils/parse-decimal';
import { IconButton } from './IconButton';

interface SignButtonProps {
  fieldLabel: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** The iOS decimal pad has no minus key. */
export function SignButton({ fieldLabel, text, onChangeText }: SignButtonProps): ReactElement {
  return (
    <IconButton
      icon="plus-minus-variant"
      size={20}
      label={`Change sign of ${fieldLabel}`}
      onPress={() => onChangeText(toggleSign(text))}
    />
  );
}
