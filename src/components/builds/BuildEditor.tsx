import { type ReactElement, useState } from 'react';

import type { StackRecord } from '../../types/model';
import { MAX_BUILD_COUNT } from '../../utils/limits';
import { LimitScreen } from '../shell/LimitScreen';
import { MessageScreen, NotFoundScreen } from '../shell/StatusScreens';
import { useCloseScreen } from '../ui/navigation-hooks';
import { BuildForm } from './BuildForm';
import { NO_PARTS_MESSAGE } from './build-text';

interface BuildEditorProps {
  record: StackRecord;
  /** Absent for a new build. */
  buildId?: string;
}

export function BuildEditor({ record, buildId }: BuildEditorProps): ReactElement {
  const closeScreen = useCloseScreen();
  // Read once: the form must outlive its own save or delete, which can still fail.
  const [initialRecord] = useState(record);
  const { parts, builds } = initialRecord;
  const build = builds.find(({ id }) => id === buildId);

  if (buildId !== undefined && !build) return <NotFoundScreen subject="build" />;
  if (!build && builds.length >= MAX_BUILD_COUNT)
    return <LimitScreen noun="build" maxCount={MAX_BUILD_COUNT} />;
  if (!build && parts.length === 0) {
    return (
      <MessageScreen
        icon="ruler"
        title="This stack has no parts"
        message={NO_PARTS_MESSAGE}
        action={{ label: 'Close', onPress: closeScreen }}
      />
    );
  }
  return <BuildForm record={initialRecord} build={build} />;
}
