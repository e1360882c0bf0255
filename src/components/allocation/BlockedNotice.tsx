import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BlockedStatus } from '../../types/allocation';
import type { Stack } from '../../types/model';
import { formatCount } from '../../utils/format-number';
import { MAX_DISPLAY_DECIMALS } from '../../utils/limits';
import { getStackPath } from '../../utils/routes';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface BlockedNoticeProps {
  stack: Stack;
  status: Exclude<BlockedStatus, 'noParts'>;
  canCenter: boolean;
  blockingPartName: string | undefined;
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });

function explainStatus({ stack, status, canCenter, blockingPartName }: BlockedNoticeProps): {
  title: string;
  message: string;
} {
  const moveMean = canCenter ? 'Centre the gap below' : 'Change a part’s nominal';
  switch (status) {
    case 'noOpenParts':
      return {
        title: 'Every part is locked',
        message: 'Unlock a part below to give it a share of the budget.',
      };
    case 'zeroWidthGap':
      return {
        title: 'The allowed gap has no width',
        message:
          'Its minimum equals its maximum, so there is no budget to share. Widen the allowed gap.',
      };
    case 'lockedPartsUseBudget':
      return {
        title: 'Locked parts use the whole budget',
        message:
          'Nothing is left for the open parts. Unlock or tighten a locked part, or widen the allowed gap.',
      };
    case 'meanOutsideGap':
      return {
        title: 'The mean gap is not inside the allowed gap',
        message: `No tolerance is tight enough to pass. ${moveMean}, check each part’s direction, or change the allowed gap.`,
      };
    case 'meanOffCenter':
      return {
        title: 'The mean gap is too far off centre',
        message: `The locked parts already reach the nearer limit. ${moveMean}, unlock a part, or widen the allowed gap.`,
      };
    case 'shareRoundsToZero':
      return {
        title: `A share rounds down to 0 at ${formatCount(stack.decimals, 'decimal')}`,
        message:
          stack.decimals < MAX_DISPLAY_DECIMALS
            ? `Raise the display decimals, or lock ${blockingPartName}.`
            : `The display decimals can’t go higher. Lock ${blockingPartName}, or widen the allowed gap.`,
      };
    case 'valueTooLarge':
      return {
        title: 'A proposal is larger than 1,000,000',
        message: `Lock ${blockingPartName}, or narrow the allowed gap.`,
      };
  }
}

/** Says why Apply is disabled, and how to enable it. */
export function BlockedNotice(props: BlockedNoticeProps): ReactElement {
  return (
    <Notice {...explainStatus(props)}>
      {props.status !== 'noOpenParts' && (
        <Button
          variant="surface"
          isCompact
          label="Edit stack"
          onPress={() => router.navigate(getStackPath(props.stack.id, 'edit'))}
          style={styles.action}
        />
      )}
    </Notice>
  );
}
