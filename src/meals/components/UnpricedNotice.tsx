import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Ingredient } from '../../types/entities';

export function UnpricedNotice({
  lines,
}: {
  lines: readonly { ingredient: Ingredient }[];
}): ReactElement | null {
  const { t } = useTranslation();
  const count = lines.filter(line => line.ingredient.price === 0).length;
  return count > 0 ? (
    <Notice tone="warning" message={t('meal.unpriced', { count })} />
  ) : null;
}
