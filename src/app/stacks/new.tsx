import type { ReactElement } from 'react';

import { StackEditor } from '../../components/stack-editor/StackEditor';

export default function NewStackRoute(): ReactElement {
  return <StackEditor />;
}
