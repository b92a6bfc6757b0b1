import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Tag } from "@/shared/components/Tag";
import type { Attempt } from "@/shared/training/personalRecord";
import { describeRecordPreview } from "../helpers/describeRecord";
import { createResultFormSchema, type ResultFormContext } from "../helpers/resultForm";
import type { ResultFormControl } from "./ScoreInput";

/** A new result is created after every stored one, and so loses a tie on the same day. */
const LATEST_TIMESTAMP = "9999-12-31T00:00:00.000Z";

interface RecordPreviewProps {
  control: ResultFormControl;
  context: ResultFormContext;
  /** The best of the user's other results. */
  record: Attempt | undefined;
}

/** Appears while the form holds a score that will be the PR. */
export function RecordPreview({ control, context, record }: RecordPreviewProps): ReactNode {
  const values = useWatch({ control });
  const { data: fields } = createResultFormSchema(context, values.isCapped ?? false).safeParse({
    ...values,
    notes: "",
  });
  const createdAt = context.result?.createdAt ?? LATEST_TIMESTAMP;
  const label = fields && describeRecordPreview({ ...fields, createdAt }, record, context);
  return label ? <Tag isAccent icon="trophy" label={label} /> : null;
}
