import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWon } from '../formatting';
import { createNameFilter } from '../nameSearch';
import { Chip } from './Chip';
import { layout } from './layout';

interface Props<Suggestion> {
  suggestions: readonly Suggestion[];
  typedName: string;
  onSelect(suggestion: Suggestion): void;
}

const MAX_CHIP_COUNT = 4;

/** Earlier names that match `typedName`, each with its last price. */
export function SuggestionChips<
  Suggestion extends { name: string; price: number },
>({
  suggestions,
  typedName,
  onSelect,
}: Props<Suggestion>): ReactElement | null {
  const { t } = useTranslation();
  const matchesName = createNameFilter(typedName);
  const matches = suggestions
    .filter(({ name }) => matchesName(name))
    .slice(0, MAX_CHIP_COUNT);
  return matches.length === 0 ? null : (
    <View style={layout.wrapRow}>
      {matches.map(suggestion => (
        <Chip
          key={suggestion.name}
          label={suggestion.name}
          detail={
            suggestion.price > 0 ? formatWon(t, suggestion.price) : undefined
          }
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}
