import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LIST_PATH } from '../../utils/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { PageScroll } from '../ui/PageScroll';
import { Caption } from '../ui/Text';
import { createThemedStyles, useColors } from '../ui/theme-context';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  children?: ReactNode;
}

interface FailureScreenProps extends Pick<MessageScreenProps, 'icon' | 'title' | 'message'> {
  error: unknown;
  onRetry: () => void;
}

/** Most loads end within a few frames, and a spinner would only flicker. */
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: '300ms',
  animationDuration: '150ms',
  animationFillMode: 'backwards',
} as const;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));

export function LoadingScreen(): ReactElement {
  return (
    <View style={useStyles().screen}>
      <Animated.View style={DELAYED_FADE_IN}>
        <ActivityIndicator accessibilityLabel="Loading" size="large" color={useColors().accent} />
      </Animated.View>
    </View>
  );
}

/** A whole screen with one message and one action. It also works outside the navigator. */
export function MessageScreen({
  icon,
  title,
  message,
  action,
  children,
}: MessageScreenProps): ReactElement {
  return (
    <SafeAreaView style={useStyles().screen}>
      <PageScroll>
        <EmptyState picture={icon} title={title} message={message}>
          <Button variant="primary" {...action} />
        </EmptyState>
        {children}
      </PageScroll>
    </SafeAreaView>
  );
}

export function FailureScreen({ error, onRetry, ...content }: FailureScreenProps): ReactElement {
  return (
    <MessageScreen {...content} action={{ label: 'Retry', onPress: onRetry }}>
      <Caption selectable align="center">
        {`Details: ${error instanceof Error ? error.message : String(error)}`}
      </Caption>
    </MessageScreen>
  );
}

export function NotFoundScreen({
  subject,
}: {
  subject: 'page' | 'stack' | 'part' | 'build';
}): ReactElement {
  const isPage = subject === 'page';
  return (
    <MessageScreen
      icon="file-question-outline"
      title={isPage ? 'This page doesn’t exist' : `This ${subject} no longer exists`}
      message={isPage ? 'The link that opened it may be wrong.' : 'It may have been deleted.'}
      action={{ label: 'Go to stacks', onPress: () => router.dismissTo(LIST_PATH) }}
    />
  );
}
