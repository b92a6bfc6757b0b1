import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { getErrorText } from "../errorText";
import { playErrorHaptic, playSuccessHaptic } from "../haptics";

export interface FormSubmission {
  /** Validates, then saves. A second call during or after a successful save does nothing. */
  submit: () => void;
  /** Runs another action that ends the form, such as deleting its row, with the same guard and error display. */
  finish: (action: () => Promise<void>) => void;
  isBusy: boolean;
  errorText: string | undefined;
}

interface SubmissionOptions<Output> {
  /** The initial values are not stored anywhere yet, so leaving asks even without a change. */
  isPrefilled?: boolean;
  /** Runs after validation. Resolving to false keeps the form open and saves nothing. */
  confirmSave?: (values: Output) => Promise<boolean>;
}

/** Submits a form once, shows why a save failed, and asks before changes are discarded. `save` stores the values and leaves the screen. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<void>,
  { isPrefilled = false, confirmSave }: SubmissionOptions<Output> = {},
): FormSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDeviceServices();
  // A ref, because a second tap and the navigation inside `save` both arrive before the next render.
  const isFinishing = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function confirmLeaving(leave: () => void): Promise<void> {
    const confirmation = {
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    };
    if (isFinishing.current || (await requestConfirmation(confirmation))) {
      leave();
    }
  }

  usePreventRemove(
    form.formState.isDirty || isPrefilled,
    ({ data }) => void confirmLeaving(() => navigation.dispatch(data.action)),
  );

  async function finish(action: () => Promise<void>): Promise<void> {
    if (isFinishing.current) {
      return;
    }
    isFinishing.current = true;
    setIsBusy(true);
    setErrorText(undefined);
    try {
      await action();
      playSuccessHaptic();
    } catch (error) {
      isFinishing.current = false;
      setIsBusy(false);
      setErrorText(getErrorText(error));
      playErrorHaptic();
    }
  }

  async function saveValues(values: Output): Promise<void> {
    if (!confirmSave || (await confirmSave(values))) {
      await finish(() => save(values));
    }
  }

  return {
    submit: () => void form.handleSubmit(saveValues, playErrorHaptic)(),
    finish: (action) => void finish(action),
    isBusy,
    errorText,
  };
}
