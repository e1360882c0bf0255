import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { getStackPath } from '../../utils/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PageScroll } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';

interface NoPartsScreenProps {
  stackId: string;
  /** Says what the screen needs parts for. */
  message: string;
  footer?: ReactNode;
}

export function NoPartsScreen({ stackId, message, footer }: NoPartsScreenProps): ReactElement {
  return (
    <Screen footer={footer}>
      <PageScroll>
        <EmptyState
          picture="vector-polyline-plus"
          title="This stack has no parts"
          message={message}
        >
          <Button
            icon="plus"
            label="Add part"
            onPress={() => router.navigate(getStackPath(stackId, 'parts/new'))}
          />
        </EmptyState>
      </PageScroll>
    </Screen>
  );
}
