import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/shared/components/Button";
import { Row } from "@/shared/components/Stack";

export function SquadEntryButtons(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row isWrapping gap="sm">
      <Button
        isCompact
        icon="add"
        label={t("squads.create.action")}
        onPress={() => router.push("/squad/new")}
        style={styles.button}
      />
      <Button
        isCompact
        variant="secondary"
        icon="key-outline"
        label={t("squads.join.title")}
        onPress={() => router.push("/squad/join")}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
