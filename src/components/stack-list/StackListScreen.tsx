import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HELP_PATH, NEW_STACK_PATH } from '../../utils/routes';
import { searchStacks, type StackMatch } from '../../utils/search-stacks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PageList, PageScroll } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { Caption, Heading } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { MAX_QUERY_LENGTH, SearchField } from './SearchField';
import { StackCard } from './StackCard';
import { StackIllustration } from './StackIllustration';
import { useListedStacks } from './use-listed-stacks';
import { useOpenExample } from './use-open-example';

/** A shorter list fits on about one screen, and needs no search. */
const MIN_SEARCHABLE_STACK_COUNT = 6;

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  helpButton: { marginRight: -10 },
  separator: { height: SPACING.md },
});

function renderCard({ item }: ListRenderItemInfo<StackMatch>): ReactElement {
  return <StackCard summary={item.summary} matchingPartName={item.matchingPart?.name} />;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

function NewStackButton(): ReactElement {
  return (
    <Button
      variant="primary"
      icon="plus"
      label="New stack"
      onPress={() => router.navigate(NEW_STACK_PATH)}
    />
  );
}

export function StackListScreen(): ReactElement {
  const stacks = useListedStacks();
  const openExample = useOpenExample();
  const { top } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => (deferredQuery.length > MAX_QUERY_LENGTH ? [] : searchStacks(stacks, deferredQuery)),
    [stacks, deferredQuery],
  );
  const isEmpty = stacks.length === 0;

  return (
    <Screen
      footerVariant="plain"
      footer={
        <>
          {!isEmpty && <NewStackButton />}
          <Caption align="center">
            Results are a calculation and do not replace a design review.
          </Caption>
        </>
      }
    >
      <View style={[layoutStyles.page, styles.header, { paddingTop: top + SPACING.md }]}>
        <View style={layoutStyles.row}>
          <Heading variant="title" style={layoutStyles.fill}>
            Endplay
          </Heading>
          <IconButton
            icon="help-circle-outline"
            label="Help"
            onPress={() => router.navigate(HELP_PATH)}
            style={styles.helpButton}
          />
        </View>
        {(stacks.length >= MIN_SEARCHABLE_STACK_COUNT || query !== '') && (
          <SearchField query={query} onChange={setQuery} />
        )}
      </View>
      {isEmpty ? (
        <PageScroll>
          <EmptyState
            picture={<StackIllustration />}
            title="No stacks yet"
            message="List the parts around a gap and see whether they fit, by worst case and RSS."
          >
            <NewStackButton />
            <Button variant="plain" label="Open an example" onPress={openExample} />
          </EmptyState>
        </PageScroll>
      ) : (
        <PageList
          data={matches}
          keyExtractor={({ summary }) => summary.stack.id}
          renderItem={renderCard}
          initialNumToRender={6}
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={CardSeparator}
          ListEmptyComponent={
            <View>
              <EmptyState
                picture="magnify"
                title="No matches"
                message="No stack or part has that name. Check the spelling, or try fewer words."
              />
            </View>
          }
        />
      )}
    </Screen>
  );
}
