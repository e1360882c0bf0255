import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { useFieldStyles } from '../ui/field-styles';
import { layoutStyles } from '../ui/layout-styles';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export const MAX_QUERY_LENGTH = 200;

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const isTooLong = query.length > MAX_QUERY_LENGTH;
  return (
    <View style={layoutStyles.compactColumn}>
      <InputBox
        role="searchbox"
        aria-label="Search stacks and parts"
        placeholder="Stack or part"
        returnKeyType="search"
        autoCapitalize="none"
        value={query}
        onChangeText={onChange}
        isInvalid={isTooLong}
        leading={
          <View style={fieldStyles.prefix}>
            <Icon name="magnify" color="textMuted" />
          </View>
        }
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="textMuted"
              size={20}
              onPress={() => onChange('')}
            />
          )
        }
      />
      {isTooLong && <FieldError message={`Use at most ${MAX_QUERY_LENGTH} characters.`} />}
    </View>
  );
}
