import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { MealKind } from '../../types/entities';

const KIND_ICONS = {
  home: 'home',
  out: 'storefront',
  delivery: 'bicycle',
} as const;

export function MealKindBadge({ kind }: { kind: MealKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`mealGroups.${kind}`)}
      icon={KIND_ICONS[kind]}
      tone={kind === 'home' ? 'primary' : 'accent'}
    />
  );
}
