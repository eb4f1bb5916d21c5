import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  View,
  type ListRenderItem,
  type TextInput,
} from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldHint } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { useSettings } from '../../context/SettingsContext';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ListScroll } from '../../hooks/useListScroll';
import { useToday } from '../../hooks/useToday';
import { getDraftDate, getDraftStore } from '../purchaseDraft';
import { isInvalidRow, type ReviewRow } from '../reviewRow';
import type { PurchaseForm } from '../usePurchaseForm';
import { PurchaseFields } from './PurchaseFields';
import { ReviewRowCard } from './ReviewRowCard';
import { SOURCE_ICONS, type EntrySource } from './SourceChooser';

interface Props {
  form: PurchaseForm;
  listScroll: ListScroll<ReviewRow>;
  onSelectSource(source: EntrySource): void;
}

const IMAGE_SOURCES = ['camera', 'library'] as const;

export function ReviewTable({
  form,
  listScroll,
  onSelectSource,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { riceBowlsPerKg } = useSettings();
  const today = useToday();
  const { draft, activeKey, submitCount, actions } = form;
  const { listProps, scrollToIndex } = listScroll;
  const [nameInputs] = useState(() => new Map<string, TextInput | null>());

  const scrollToInvalidRow = useLatestCallback(() =>
    scrollToIndex(
      draft.rows.findIndex(row => isInvalidRow(row, riceBowlsPerKg)),
    ),
  );

  useEffect(() => {
    if (submitCount > 0) {
      scrollToInvalidRow();
    }
  }, [submitCount, scrollToInvalidRow]);

  const focusNextRow = useLatestCallback((key: string) => {
    const index = draft.rows.findIndex(row => row.key === key);
    const nextRow = draft.rows.slice(index + 1).find(row => row.isIncluded);
    nameInputs.get(nextRow?.key ?? form.addRow())?.focus();
  });

  const renderRow = useCallback<ListRenderItem<ReviewRow>>(
    ({ item }) => (
      <ReviewRowCard
        row={item}
        isActive={item.key === activeKey}
        shouldShowErrors={submitCount > 0}
        actions={actions}
        nameInputs={nameInputs}
        onSubmitRow={focusNextRow}
      />
    ),
    [activeKey, submitCount, actions, nameInputs, focusNextRow],
  );

  return (
    <FlatList
      {...listProps}
      data={draft.rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <PurchaseFields
          store={getDraftStore(draft)}
          purchasedAt={getDraftDate(draft, today)}
          onChange={actions.updateDraft}
        />
      }
      ListFooterComponent={
        <View style={layout.stack}>
          <Button
            variant="secondary"
            icon="add"
            label={t('purchase.addRow')}
            onPress={() => nameInputs.get(form.addRow())?.focus()}
          />
          <FieldHint text={t('purchase.addImageHint')} />
          <ButtonRow
            buttons={IMAGE_SOURCES.map(source => ({
              label: t(`sources.${source}`),
              icon: SOURCE_ICONS[source],
              variant: 'neutral',
              onPress: () => onSelectSource(source),
            }))}
          />
        </View>
      }
      initialNumToRender={6}
      windowSize={5}
      updateCellsBatchingPeriod={0}
      // Android would detach a focused field that scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.list}
    />
  );
}
