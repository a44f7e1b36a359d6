import { StyleSheet } from "react-native";
import { CROWDED_TEXT_SCALE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  /** With an icon, the label is only spoken. */
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function HeaderAction({ label, icon, onPress, disabled }: Props) {
  if (icon) return <IconButton label={label} icon={icon} tone="gold" onPress={onPress} disabled={disabled} />;
  return (
    <Tappable label={label} onPress={() => onPress()} disabled={disabled} style={styles.words}>
      <AppText variant="action" tone="gold" maxFontSizeMultiplier={CROWDED_TEXT_SCALE}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ words: { paddingHorizontal: SPACE.sm } });
