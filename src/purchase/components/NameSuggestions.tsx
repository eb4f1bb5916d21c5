import type { ReactElement } from 'react';
import { SuggestionChips } from '../../components/SuggestionChips';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  listRecentItems,
  type RecentItem,
} from '../../services/purchaseService';

interface Props {
  typedName: string;
  onSelect(item: RecentItem): void;
}

export function NameSuggestions(props: Props): ReactElement {
  const { data = [] } = useDatabaseQuery(['recentItems'], listRecentItems);
  return <SuggestionChips suggestions={data} {...props} />;
}
