import { ApiError } from '@cheerline/shared/api';
import { validateFields, type FieldErrors } from '@cheerline/shared/api/field-errors';
import { useFormik, type FormikErrors } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { getErrorMessage, translateErrorDescriptor } from '@/lib/api/error-message';

interface ApiFormOptions<Values, Schema extends z.ZodType> {
  /** Normally an endpoint's `body`, so that the form and the server share one set of rules. */
  schema: Schema;
  initialValues: Values;
  /** Receives the normalized values. A rejection is shown in the form, which keeps its input. */
  onSubmit: (body: z.output<Schema>) => Promise<void>;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormState {
  isDirty: boolean;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  formError: string | null;
  submit: () => void;
}

function translateFieldErrors<Values>(fieldErrors: FieldErrors): FormikErrors<Values> {
  const entries = Object.entries(fieldErrors).map(([name, descriptor]) => [
    name,
    translateErrorDescriptor(descriptor),
  ]);
  return Object.fromEntries(entries) as FormikErrors<Values>;
}

export function useApiForm<Values extends Record<string, unknown>, Schema extends z.ZodType>({
  schema,
  initialValues,
  onSubmit,
}: ApiFormOptions<Values, Schema>) {
  const [formError, setFormError] = useState<string | null>(null);
  // A ref, because a double tap can arrive before `isSubmitting` has rendered.
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validate: (values) => translateFieldErrors<Values>(validateFields(schema, values).fieldErrors ?? {}),
    onSubmit: async (values, { setErrors, resetForm }) => {
      try {
        await onSubmit(schema.parse(values));
        resetForm({ values });
      } catch (error) {
        const fieldErrors = (error instanceof ApiError && error.details.fields) || {};
        if (Object.keys(fieldErrors).some((name) => name in values))
          setErrors(translateFieldErrors(fieldErrors));
        else setFormError(getErrorMessage(error));
      }
    },
  });

  function submit(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setFormError(null);
    void formik.submitForm().finally(() => {
      isSubmittingRef.current = false;
    });
  }

  function bindField<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]> {
    return {
      value: formik.values[name],
      error: formik.errors[name] as string | undefined,
      onChange: (value) => {
        void formik.setFieldValue(name, value);
        formik.setFieldError(name, undefined);
      },
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    formError,
    submit,
    bindField,
  };
}
