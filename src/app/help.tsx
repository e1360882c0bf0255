import type { ReactElement } from 'react';

import { HelpScreen } from '../components/help/HelpScreen';

export default function HelpRoute(): ReactElement {
  return <HelpScreen />;
}
