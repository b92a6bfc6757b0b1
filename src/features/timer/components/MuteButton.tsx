import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/shared/components/IconButton";
import { useTimerStore } from "../hooks/timerStore";

export function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const store = useTimerStore();
  const isMuted = useStore(store, (state) => state.isMuted);
  return (
    <IconButton
      icon={isMuted ? "volume-mute-outline" : "volume-high-outline"}
      label={t(isMuted ? "timer.unmute" : "timer.mute")}
      onPress={() => store.setState({ isMuted: !isMuted })}
    />
  );
}
