import { useFormik } from 'formik';
import { nanoid } from 'nanoid/non-secure';
import { useMemo, useState } from 'react';
import { useSettings } from '../context/SettingsContext';
import { MAX_ROW_COUNT } from '../limits';
import { validateOptionalNameText } from '../validation/typedInput';
import {
  createDraft,
  getDraftStore,
  type PurchaseDraft,
} from './purchaseDraft';
import {
  applyRowEdits,
  createManualRow,
  isBlankRow,
  isInvalidRow,
  isSavedRow,
  type ReviewFields,
} from './reviewRow';

/** These functions keep their identity, so that a keystroke renders one row. */
export interface DraftActions {
  updateDraft(changes: Partial<PurchaseDraft>): void;
  editRow(key: string, edits: Partial<ReviewFields>): void;
  deleteRow(key: string): void;
  /** Names the row whose name is being typed. */
  setActiveKey(key: string | null): void;
}

type DraftError =
  'purchase.noRows' | 'importProblems.tooManyRows' | 'errors.checkFields';

export interface PurchaseForm {
  draft: PurchaseDraft;
  activeKey: string | null;
  submitCount: number;
  /** A translation key; set by a refused submit, until the draft is corrected. */
  error: DraftError | undefined;
  actions: DraftActions;
  /** Appends a blank row unless the table ends with one. Returns that row's key. */
  addRow(): string;
  submitForm(): Promise<void>;
}

function validateDraft(
  draft: PurchaseDraft,
  riceBowlsPerKg: number,
): { rows?: DraftError } {
  const rows = draft.rows.filter(isSavedRow);
  if (rows.length === 0) {
    return { rows: 'purchase.noRows' };
  }
  if (rows.length > MAX_ROW_COUNT) {
    return { rows: 'importProblems.tooManyRows' };
  }
  const hasFieldError =
    validateOptionalNameText(getDraftStore(draft)) ||
    rows.some(row => isInvalidRow(row, riceBowlsPerKg));
  return hasFieldError ? { rows: 'errors.checkFields' } : {};
}

/** With `initialName`, the table starts with one manual row of that name. */
export function usePurchaseForm(
  initialName: string | undefined,
  onSubmit: (draft: PurchaseDraft) => Promise<void>,
): PurchaseForm {
  const { riceBowlsPerKg } = useSettings();
  const [initialValues] = useState(() =>
    createDraft(
      initialName === undefined ? [] : [createManualRow(nanoid(), initialName)],
    ),
  );
  const [activeKey, setActiveKey] = useState<string | null>(
    initialValues.rows[0]?.key ?? null,
  );
  const {
    values: draft,
    errors,
    setFormikState,
    submitCount,
    submitForm,
  } = useFormik<PurchaseDraft>({
    initialValues,
    validate: values => validateDraft(values, riceBowlsPerKg),
    onSubmit,
  });

  const actions = useMemo<DraftActions>(() => {
    const applyChanges = (
      getChanges: (values: PurchaseDraft) => Partial<PurchaseDraft>,
    ): void => {
      // Unlike setValues, this sees a change made earlier in the same tick, such as a blur.
      setFormikState(state => {
        const values = { ...state.values, ...getChanges(state.values) };
        // Validating the whole table on a keystroke is needed only to clear an error.
        return {
          ...state,
          values,
          errors: state.errors.rows
            ? validateDraft(values, riceBowlsPerKg)
            : {},
        };
      });
    };
    return {
      updateDraft: changes => applyChanges(() => changes),
      editRow: (key, edits) =>
        applyChanges(({ rows }) => ({
          rows: rows.map(row =>
            row.key === key ? applyRowEdits(row, edits) : row,
          ),
        })),
      deleteRow: key =>
        applyChanges(({ rows, deletedKeys }) => ({
          rows: rows.filter(row => row.key !== key),
          deletedKeys: [...deletedKeys, key],
        })),
      setActiveKey,
    };
  }, [setFormikState, riceBowlsPerKg]);

  const addRow = (): string => {
    const lastRow = draft.rows[draft.rows.length - 1];
    const row =
      lastRow?.isIncluded && isBlankRow(lastRow)
        ? lastRow
        : createManualRow(nanoid());
    if (row !== lastRow) {
      actions.updateDraft({ rows: [...draft.rows, row] });
    }
    setActiveKey(row.key);
    return row.key;
  };

  return {
    draft,
    activeKey,
    submitCount,
    error: errors.rows as DraftError | undefined,
    actions,
    addRow,
    submitForm,
  };
}
