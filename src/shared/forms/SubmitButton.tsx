import type { ReactElement } from "react";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import type { FormSubmission } from "./useFormSubmission";

/** A form's primary button, below the reason why its last save failed. */
export function SubmitButton({
  label,
  submission,
}: {
  label: string;
  submission: FormSubmission;
}): ReactElement {
  return (
    <>
      {submission.errorText ? <Banner message={submission.errorText} /> : null}
      <Button label={label} isLoading={submission.isBusy} onPress={submission.submit} />
    </>
  );
}
