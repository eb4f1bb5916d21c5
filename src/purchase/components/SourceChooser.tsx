import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon, RoundIcon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SummaryLine } from '../../components/SummaryLine';

const ENTRY_SOURCES = ['camera', 'library', 'manual'] as const;

export type EntrySource = (typeof ENTRY_SOURCES)[number];

export const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  manual: 'create-outline',
} as const;

export function SourceChooser({
  onSelect,
}: {
  onSelect(source: EntrySource): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {ENTRY_SOURCES.map(source => (
        <Card
          key={source}
          onPress={() => onSelect(source)}
          style={[layout.row, layout.stack]}
        >
          <RoundIcon name={SOURCE_ICONS[source]} diameter={52} />
          <SummaryLine
            title={t(`sources.${source}`)}
            caption={t(`sources.${source}Hint`)}
          />
          <Icon name="chevron-forward" />
        </Card>
      ))}
      <Notice message={t('sources.privacy')} />
    </>
  );
}
