import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SyncStatus } from "@/services/sync/rows";
import { Icon } from "../components/Icon";
import { Row } from "../components/Stack";
import { Text } from "../components/Text";

/** Marks a row that has not reached the server. */
export function SyncMark({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const color = status === "pending" ? "warning" : "danger";
  return (
    <Row gap="xs">
      <Icon name={status === "pending" ? "cloud-upload-outline" : "alert-circle"} size={14} color={color} />
      <Text variant="captionStrong" color={color}>
        {t(`sync.status.${status}`)}
      </Text>
    </Row>
  );
}
