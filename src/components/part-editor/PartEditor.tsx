import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/services-context';
import type { StackRecord } from '../../types/model';
import { MAX_PART_COUNT } from '../../utils/limits';
import { LimitScreen } from '../shell/LimitScreen';
import { NotFoundScreen } from '../shell/StatusScreens';
import { PartForm } from './PartForm';

interface PartEditorProps {
  record: StackRecord;
  /** Absent for a new part. */
  partId?: string;
}

export function PartEditor({ record, partId }: PartEditorProps): ReactElement {
  const { createId } = useServices();
  // Read once: the form must outlive its own save or delete, which can still fail.
  const [initialParts] = useState(record.parts);
  const [newPart, setNewPart] = useState(() => ({ id: createId(), isFollowUp: false }));
  const part = initialParts.find(({ id }) => id === partId);

  if (partId !== undefined && !part) return <NotFoundScreen subject="part" />;
  if (!part && initialParts.length >= MAX_PART_COUNT)
    return <LimitScreen noun="part" maxCount={MAX_PART_COUNT} />;
  return (
    <PartForm
      key={newPart.id}
      record={record}
      part={part}
      partId={part?.id ?? newPart.id}
      isFollowUp={newPart.isFollowUp}
      onAddAnother={() => setNewPart({ id: createId(), isFollowUp: true })}
    />
  );
}
