import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form/FormScreen";
import { Notice } from "@/components/Notice";
import type { AppForm } from "@/hooks/useAppForm";
import { readDraft, removeDraft, saveDraft } from "@/sync/session";

export interface FormDraft<Values> {
  scope: string;
  id: string;
  /** The form's `defaultValues`: the stored draft, or else new values. */
  initialValues: Values;
  isRestored: boolean;
  /** Call after a successful save. */
  remove: () => void;
  /** Removes the draft and mounts the form again. */
  restart: () => void;
}

interface DraftLoaderProps<Values> {
  scope: string;
  id: string;
  createValues: () => Values;
  children: (draft: FormDraft<Values>) => ReactNode;
}

/** A draft is a convenience, so a storage failure must not stop the form. */
function ignoreStorageError(): null {
  return null;
}

/** Reads a form's draft from the device, then renders the form. `DraftFormScreen` keeps the draft current. */
export function DraftLoader<Values>({
  scope,
  id,
  createValues,
  children,
}: DraftLoaderProps<Values>): ReactNode {
  const [storedValues, setStoredValues] = useState<Values | null>();
  useEffect(() => {
    void readDraft<Values>(scope, id).catch(ignoreStorageError).then(setStoredValues);
  }, [scope, id]);
  if (storedValues === undefined) return null;

  const isRestored = storedValues !== null;
  const draft: FormDraft<Values> = {
    scope,
    id,
    initialValues: storedValues ?? createValues(),
    isRestored,
    remove: () => void removeDraft(scope, id).catch(ignoreStorageError),
    restart: () => setStoredValues(null),
  };
  return <Fragment key={String(isRestored)}>{children(draft)}</Fragment>;
}

interface DraftFormScreenProps<Values> {
  draft: FormDraft<Values>;
  form: AppForm<Values>;
  title: string;
  submitLabel?: string;
  children: ReactNode;
}

/** A `FormScreen` that stores each change on the device until the form is saved or discarded. */
export function DraftFormScreen<Values>({
  draft,
  children,
  ...screen
}: DraftFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { scope, id, isRestored } = draft;
  const { values, isDirty } = screen.form;
  useEffect(() => {
    const write = isDirty || isRestored ? saveDraft(scope, id, values) : removeDraft(scope, id);
    write.catch(ignoreStorageError);
  }, [scope, id, values, isDirty, isRestored]);

  return (
    <FormScreen {...screen} onDiscard={draft.remove}>
      {isRestored && (
        <Notice
          message={t("market.draft.restored")}
          action={{ label: t("market.draft.restart"), onPress: draft.restart }}
        />
      )}
      {children}
    </FormScreen>
  );
}
