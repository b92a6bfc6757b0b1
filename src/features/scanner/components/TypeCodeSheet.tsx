import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { zBarcode } from "@/services/api/generated/zod.gen";
import { Button } from "@/shared/components/Button";
import { SheetModal } from "@/shared/components/SheetModal";
import { TextField } from "@/shared/forms/TextField";
import { playErrorHaptic } from "@/shared/haptics";

interface TypeCodeSheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function TypeCodeSheet({ onSubmit, onClose }: TypeCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  // Packages print the digits in groups.
  const codeField = z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ""))
    .refine((code) => zBarcode.safeParse(code).success, t("scanner.codeInvalid"));
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ code: codeField })),
    defaultValues: { code: "" },
  });

  function submitCode(): void {
    void handleSubmit(({ code }) => onSubmit(code), playErrorHaptic)();
  }

  return (
    <SheetModal
      title={t("scanner.typeCode")}
      onShow={() => setFocus("code")}
      onClose={onClose}
      footer={<Button label={t("scanner.lookUp")} onPress={submitCode} />}
    >
      <TextField
        control={control}
        name="code"
        label={t("scanner.codeLabel")}
        hint={t("scanner.codeHint")}
        inputMode="numeric"
        onSubmitEditing={submitCode}
      />
    </SheetModal>
  );
}
