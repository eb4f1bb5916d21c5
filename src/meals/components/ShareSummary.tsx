import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { formatShare, joinCaption } from '../../formatting';
import type { DraftLine } from '../mealDraft';

/** Shows the newest shares beside Save, because their cards can be scrolled out of view. */
export function ShareSummary({
  lines,
}: {
  lines: readonly DraftLine[];
}): ReactElement | null {
  const { t } = useTranslation();
  const shares = lines.map(
    ({ ingredient, share }) =>
      `${ingredient.name} ${formatShare(t, ingredient.isRice, share)}`,
  );
  return lines.length === 0 ? null : (
    <AppText variant="small" color="textSecondary" numberOfLines={2}>
      {joinCaption(...shares.reverse())}
    </AppText>
  );
}
