import type { Prescription, Profile } from "@/services/api/generated";

/** A benchmark's prescription as plain text, with the Rx value of each of `sexes` after its line. */
export function formatPrescription(
  { scheme, lines }: Prescription,
  units: Profile["units"],
  sexes: Profile["sex"][],
): string {
  const lineTexts = lines.map(({ text, rx }) =>
    rx ? `${text} (${sexes.map((sex) => rx[sex][units]).join(" / ")})` : text,
  );
  return [scheme, ...lineTexts].join("\n");
}
