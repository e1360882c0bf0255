import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { StackRecord } from '../../types/model';
import { formatAllowedGap, METHOD_INLINE_NAMES } from '../../utils/format-result';
import { parseMethodParameter } from '../../utils/routes';
import { generateSuggestions } from '../../utils/suggestions';
import { describePartChange, REVIEWED_KINDS, SUGGESTION_TITLES } from '../analysis/suggestion-text';
import { MessageScreen } from '../shell/StatusScreens';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Notice } from '../ui/Notice';
import { PageScroll } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { Caption, Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { useCloseScreen } from '../ui/navigation-hooks';
import { ApplyFooter } from './ApplyFooter';
import { OutcomePreview } from './OutcomePreview';
import { PartChangeRow } from './PartChangeRow';
import { ValueChange } from './ValueChange';
import { useOutcomeApply } from './use-outcome-apply';

interface ReviewScreenProps {
  record: StackRecord;
  query: { method?: string; kind?: string };
}

/** Shows a suggested change to one part or to the allowed gap, before anything is written. */
export function ReviewScreen({ record, query }: ReviewScreenProps): ReactElement {
  const { reviewedRecord, isApplying, applyOutcome } = useOutcomeApply(record);
  const closeScreen = useCloseScreen();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const method = parseMethodParameter(query.method);
  const kind = REVIEWED_KINDS.find((candidate) => candidate === query.kind);
  const suggestions = useMemo(
    () => (kind ? [...generateSuggestions(reviewedRecord, method, kind)] : []),
    [reviewedRecord, method, kind],
  );
  const suggestion = suggestions[selectedIndex];

  if (!suggestion) {
    return (
      <MessageScreen
        icon="information-outline"
        title="This change no longer applies"
        message="The stack has changed since it was suggested."
        action={{ label: 'Close', onPress: closeScreen }}
      />
    );
  }

  const { stack, parts } = reviewedRecord;
  const { outcome } = suggestion;
  const title = SUGGESTION_TITLES[suggestion.kind];
  const allowsNewInterference = (stack.gapMin ?? -1) >= 0 && (outcome.stack.gapMin ?? 0) < 0;
  const changedParts = parts.filter((part, index) => part !== outcome.parts[index]);
  return (
    <Screen
      footer={<ApplyFooter isApplying={isApplying} onApply={() => applyOutcome(outcome, title)} />}
    >
      <PageScroll>
        <View>
          <Heading variant="subtitle">{title}</Heading>
          <Caption>{`With this change, ${METHOD_INLINE_NAMES[method]} passes. Nothing is saved until you apply it.`}</Caption>
        </View>
        {changedParts.map((part) => (
          <PartChangeRow
            key={part.id}
            before={part}
            after={outcome.parts[part.position]}
            decimals={stack.decimals}
            isFirst
            isLast
          />
        ))}
        {outcome.stack !== stack && (
          <Card>
            <View style={layoutStyles.spreadRow}>
              <Text weight="medium">Allowed gap</Text>
              <ValueChange
                before={formatAllowedGap(stack, stack.decimals)}
                after={formatAllowedGap(outcome.stack, stack.decimals)}
              />
            </View>
            <Caption>
              This changes the requirement, not the parts. Check that the design can take it.
            </Caption>
            {allowsNewInterference && (
              <Notice message="The new minimum is below 0, so it allows an interference." />
            )}
          </Card>
        )}
        <OutcomePreview outcome={outcome} />
        {suggestions.length > 1 && (
          <Card>
            <Heading>Part to change</Heading>
            <View role="radiogroup" aria-label="Part to change">
              {suggestions.map((alternative, index) => (
                <ChoiceRow
                  key={alternative.partChange?.before.id}
                  role="radio"
                  label={alternative.partChange?.before.name ?? ''}
                  detail={describePartChange(alternative)}
                  isChecked={index === selectedIndex}
                  onPress={() => setSelectedIndex(index)}
                />
              ))}
            </View>
          </Card>
        )}
      </PageScroll>
    </Screen>
  );
}
