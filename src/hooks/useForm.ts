import { type FormikValues, useFormik } from 'formik';
import type { AnyObjectSchema } from 'yup';

import { ApiError, describeError } from '../services/http/apiError';

interface FormOptions<Values> {
  initialValues: Values;
  schema?: AnyObjectSchema;
  /** A rejection appears at the fields that it names, or else as `submitError`. */
  onSubmit(values: Values): Promise<unknown>;
}

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  submitError: string | undefined;
  /** Returns the props that connect a TextField to the value `name`. */
  bindField(name: keyof Values & string): FieldProps;
};

/** Formik with the server's errors mapped to fields. Errors appear after the first submission. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>): Form<Values> {
  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validationSchema: options.schema,
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        await options.onSubmit(values);
      } catch (error) {
        const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {});
        const ownErrors = fieldErrors.filter(([name]) => name in values);
        ownErrors.forEach(([name, message]) => setFieldError(name, message));
        setStatus(ownErrors.length === 0 ? describeError(error) : undefined);
      }
    },
  });

  return {
    ...formik,
    submitError: formik.status,
    bindField: name => ({
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
      onChangeText: text => void formik.setFieldValue(name, text),
    }),
  };
}
