import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';
import { SPACING } from './theme';
import { createThemedStyles } from './theme-context';

interface EmptyStateProps {
  /** An icon's name, or an illustration. */
  picture: IconName | ReactElement;
  title: string;
  message: string;
  /** Actions. */
  children?: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  picture: { marginBottom: SPACING.sm },
  iconCircle: { padding: SPACING.lg, borderRadius: 32, backgroundColor: colors.accentSoft },
  message: { maxWidth: 320, width: '100%' },
  actions: { width: 240, maxWidth: '100%', gap: SPACING.xs, marginTop: SPACING.lg },
}));

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof picture === 'string' ? (
        <View style={[styles.picture, styles.iconCircle]}>
          <Icon name={picture} color="accent" size={32} />
        </View>
      ) : (
        <View style={styles.picture}>{picture}</View>
      )}
      <Heading variant="subtitle" align="center">
        {title}
      </Heading>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
