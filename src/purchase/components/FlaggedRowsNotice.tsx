import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../context/SettingsContext';
import { isFlaggedRow, type ReviewRow } from '../reviewRow';

interface Props {
  rows: readonly ReviewRow[];
  onShowRow(index: number): void;
}

/** Counts the flagged rows, which may be out of view. Each press shows the next one. */
export function FlaggedRowsNotice({
  rows,
  onShowRow,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { riceBowlsPerKg } = useSettings();
  const shownIndex = useRef(-1);
  const indexes = rows.flatMap((row, index) =>
    isFlaggedRow(row, riceBowlsPerKg) ? index : [],
  );

  const handlePress = (): void => {
    shownIndex.current =
      indexes.find(index => index > shownIndex.current) ?? indexes[0];
    onShowRow(shownIndex.current);
  };

  return indexes.length === 0 ? null : (
    <Notice
      tone="warning"
      message={t('purchase.flaggedRows', { count: indexes.length })}
      onPress={handlePress}
    />
  );
}
