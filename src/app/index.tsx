import type { ReactElement } from 'react';

import { StackListScreen } from '../components/stack-list/StackListScreen';

export default function StackListRoute(): ReactElement {
  return <StackListScreen />;
}
