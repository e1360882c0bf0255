import type { ReactElement } from 'react';

import { NotFoundScreen } from '../components/shell/StatusScreens';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen subject="page" />;
}
