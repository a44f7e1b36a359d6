import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { HAS_LARGE_TEXT, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Stands at the right. A row that can be pressed shows a chevron without it. */
  trailing?: ReactNode;
  spokenLabel?: string;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, trailing, spokenLabel, selected, disabled, onPress }: Props) {
  const styles = useStyles();
  const style = [styles.row, selected && styles.selected];
  const content = (
    <>
      {icon && (!HAS_LARGE_TEXT || selected) && (
        <View style={[styles.tile, selected && styles.selectedTile]}>
          <Icon name={icon} tone={selected ? "onGold" : "icon"} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="rowTitle">{title}</AppText>
        {detail ? (
          <AppText variant="small" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="secondary" size={18} />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      label={spokenLabel ?? (detail ? `${title}, ${detail}` : title)}
      onPress={() => onPress()}
      disabled={disabled}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selected: { backgroundColor: palette.tint },
  tile: { width: 36, height: 36, alignItems: "center", justifyContent: "center", backgroundColor: palette.page },
  selectedTile: { backgroundColor: palette.gold },
  words: { flex: 1, gap: 1 },
}));
