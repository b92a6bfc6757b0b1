import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search-outline" color="onSurfaceVariant" />}
      trailing={
        value !== "" && (
          <View style={{ marginRight: -spacing.sm }}>
            <IconButton
              icon="close-circle"
              color="onSurfaceVariant"
              label={t("common.clearSearch")}
              onPress={() => onChange("")}
            />
          </View>
        )
      }
    />
  );
}
