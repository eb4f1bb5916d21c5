import { useFormik, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import { formatFieldError } from '../formatting';
import type { FieldError } from '../validation/typedInput';

export type FieldErrors<Values> = Partial<Record<keyof Values, FieldError>>;

interface Options<Values> {
  initialValues: Values;
  validateValues(values: Values): FieldErrors<Values>;
  onSubmit(values: Values): Promise<void>;
}

interface TextFieldBinding {
  value: string;
  onChangeText(text: string): void;
  errorMessage: string | undefined;
}

export interface ValidatedForm<Values> {
  values: Values;
  hasChanges: boolean;
  errors: FieldErrors<Values>;
  /** For the footer, because the field at fault may be scrolled out of view. */
  errorSummary: string | null;
  updateValues(changes: Partial<Values>): void;
  bindTextField(field: keyof Values & string): TextFieldBinding;
  submitForm(): Promise<void>;
}

/** Formik with translated field errors, which show after the first submit. */
export function useValidatedForm<Values extends FormikValues>({
  initialValues,
  validateValues,
  onSubmit,
}: Options<Values>): ValidatedForm<Values> {
  const { t } = useTranslation();
  const findErrors = (values: Values): FieldErrors<Values> =>
    Object.fromEntries(
      Object.entries(validateValues(values)).filter(([, error]) => error),
    ) as FieldErrors<Values>;
  const formik = useFormik<Values>({
    initialValues,
    onSubmit,
    validate: findErrors,
    // Errors are derived below, in the same render as the change.
    validateOnChange: false,
  });
  const errors: FieldErrors<Values> =
    formik.submitCount > 0 ? findErrors(formik.values) : {};

  return {
    values: formik.values,
    hasChanges: formik.dirty,
    errors,
    errorSummary:
      Object.keys(errors).length > 0 ? t('errors.checkFields') : null,
    // Unlike setValues, this sees a change made earlier in the same tick.
    updateValues: changes =>
      formik.setFormikState(state => ({
        ...state,
        values: { ...state.values, ...changes },
      })),
    bindTextField: field => ({
      value: formik.values[field],
      onChangeText: text => formik.setFieldValue(field, text),
      errorMessage: formatFieldError(t, errors[field]),
    }),
    submitForm: formik.submitForm,
  };
}
