import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';

interface Props {
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function UsedUpToggle({ isExpanded, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={layout.row}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} />
      <AppText variant="bodyStrong" color="textSecondary" style={layout.fill}>
        {t('fridge.usedUp')}
      </AppText>
    </Touchable>
  );
}
