import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, SPACING } from './theme';
import { createThemedStyles } from './theme-context';

interface SwipeToDeleteProps {
  /** The accessible name of the row. */
  label: string;
  /** The accessible name of the delete action. */
  deleteLabel: string;
  /** A 'card' has rounded corners and a gap before its action. */
  shape: 'card' | 'row';
  onPress: () => void;
  onDelete: () => void;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  rounded: { borderRadius: RADIUS.card },
  actionArea: { flexDirection: 'row' },
  cardActionArea: { paddingLeft: SPACING.sm },
  action: {
    minWidth: 84,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.fail,
  },
}));

/** A pressable row that reveals Delete on a swipe, and offers it to screen readers as an action. */
export function SwipeToDelete({
  label,
  deleteLabel,
  shape,
  onPress,
  onDelete,
  contentStyle,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const isCard = shape === 'card';

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden={!isRevealed} style={[styles.actionArea, isCard && styles.cardActionArea]}>
        <Touchable
          aria-label={deleteLabel}
          tabIndex={isRevealed ? 0 : -1}
          onPress={handleDelete}
          style={[styles.action, isCard && styles.rounded]}
        >
          <Icon name="trash-can-outline" color="textInverse" size={22} />
          <Text weight="semibold" color="textInverse">
            Delete
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={[styles.surface, isCard && styles.rounded]}
    >
      <Touchable
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => !isRevealed && onPress()}
        style={contentStyle}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}
