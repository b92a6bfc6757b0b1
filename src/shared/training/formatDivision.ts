import { t } from "i18next";

/** "Rx" or "Scaled". */
export function formatDivision(rx: boolean): string {
  return t(rx ? "training.rx" : "training.scaled");
}
