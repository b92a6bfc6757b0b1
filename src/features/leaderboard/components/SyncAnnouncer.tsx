import { type ReactNode, useEffect, useState } from "react";
import { useProfile } from "@/services/api/account";
import { showToast } from "@/shared/toastStore";
import { type Announcement, buildAnnouncement } from "../helpers/announcement";
import { useSyncOutcome } from "../hooks/useSyncOutcome";
import { RecordCelebration } from "./RecordCelebration";

const CELEBRATION_TIMEOUT_MS = 5000;

/** Says what synced results have changed: a celebration for a new PR, and a toast for anything else. */
export function SyncAnnouncer(): ReactNode {
  const profile = useProfile();
  const [celebration, setCelebration] = useState<Required<Announcement>>();

  useSyncOutcome((outcome) => {
    const { record, details } = buildAnnouncement(outcome, profile);
    // An outcome without a PR ends the celebration, since it may have corrected the celebrated score.
    setCelebration(record && { record, details });
    if (!record && details !== "") {
      showToast({ icon: "podium-outline", message: details });
    }
  });

  useEffect(() => {
    const timer = celebration && setTimeout(() => setCelebration(undefined), CELEBRATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [celebration]);

  return celebration && <RecordCelebration key={celebration.record.subtitle} {...celebration} />;
}
