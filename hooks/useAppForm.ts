import { type AnyFormApi, type DeepKeys, type DeepValue, useForm, useSelector } from "@tanstack/react-form";
import { useRef, useState } from "react";
import type { z } from "zod";

import { ApiError, describeError, UserCancelledError } from "@/api/errors";
import { translateErrorCode } from "@/locales/errors";
import { validateValues } from "@/utils/validation";

/** What every input of the kit takes. */
export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** The part of a form that `FormScreen` needs. */
export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Whether `onSaved` is running or has run since the last edit. */
  getIsSaved: () => boolean;
  /** A sentence about the last failed submission. */
  submitError: string | null;
  failedSubmitCount: number;
}

export interface AppForm<Values> extends FormStatus {
  values: Values;
  /** Returns the props of the input for `name`, such as `title` or `events[0].date`. */
  bindField: <Name extends DeepKeys<Values>>(name: Name) => FieldProps<DeepValue<Values, Name>>;
  setValue: <Name extends DeepKeys<Values>>(name: Name, value: DeepValue<Values, Name>) => void;
}

interface AppFormOptions<Values, Output, Result> {
  /** Read on the first render only, so an id created here stays the same across retries. */
  defaultValues: Values;
  schema: z.ZodType<Output>;
  /** Rejects with an `ApiError` to show its field errors, or with a `UserCancelledError` to show nothing. */
  save: (output: Output) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

function toDottedPath(name: string): string {
  return name.replace(/\[(\d+)\]/g, ".$1");
}

export function useAppForm<Values, Output, Result>(
  options: AppFormOptions<Values, Output, Result>,
): AppForm<Values> {
  const [defaultValues] = useState(options.defaultValues);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const isSavedRef = useRef(false);

  async function saveValues(values: Values): Promise<void> {
    setSaveError(null);
    const validation = validateValues(options.schema, values);
    if (validation.errors) return setFailedSubmitCount((count) => count + 1);
    try {
      const result = await options.save(validation.output);
      isSavedRef.current = true;
      setFailedSubmitCount(0);
      options.onSaved?.(result);
    } catch (error) {
      if (error instanceof UserCancelledError) return;
      setSaveError(error);
      setFailedSubmitCount((count) => count + 1);
    }
  }

  const form = useForm({ defaultValues, onSubmit: ({ value }) => saveValues(value) });
  const values = useSelector(form.store, (state) => state.values);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);

  // Errors appear with the first failed submission, and then follow each edit.
  const schemaErrors = failedSubmitCount > 0 ? validateValues(options.schema, values).errors : undefined;
  const serverErrors = saveError instanceof ApiError ? saveError.fields : [];

  function getFieldError(path: string): string | undefined {
    const serverError = serverErrors.find(({ field }) => toDottedPath(field) === path);
    return schemaErrors?.[path] ?? (serverError && translateErrorCode(serverError.code, serverError.limit));
  }

  function setValue<Name extends DeepKeys<Values>>(name: Name, value: DeepValue<Values, Name>): void {
    isSavedRef.current = false;
    setSaveError(null);
    (form as AnyFormApi).setFieldValue(name, value);
  }

  return {
    values,
    setValue,
    bindField: (name) => ({
      value: form.getFieldValue(name),
      onChange: (value) => setValue(name, value),
      error: getFieldError(toDottedPath(name)),
    }),
    submit: () => {
      if (!form.state.isSubmitting) void form.handleSubmit();
    },
    isSubmitting,
    isDirty: JSON.stringify(values) !== JSON.stringify(defaultValues),
    getIsSaved: () => isSavedRef.current,
    submitError: schemaErrors
      ? translateErrorCode("invalid_input")
      : saveError
        ? describeError(saveError)
        : null,
    failedSubmitCount,
  };
}
