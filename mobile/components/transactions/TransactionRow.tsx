import type { Portion, Transaction } from "@tracker/core/records/transaction";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { TickBox } from "@/components/ui/CheckRow";
import { Tappable, type TappableProps } from "@/components/ui/Tappable";
import { openTransaction } from "@/lib/navigation/destinations";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";
import { type Labels, listedWords, type RowWords } from "@/lib/transactions/wording";

export interface RowProps {
  row: Transaction;
  labels: Labels;
  /** Undefined unless the user is selecting. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
}

interface FaceProps
  extends
    Omit<RowProps, "labels">,
    Pick<TappableProps, "accessibilityActions" | "onAccessibilityAction" | "onPress" | "style"> {
  words: RowWords;
  footnote?: string;
}

/** A tap opens the transaction and a long press selects it. */
export function RowFace({ row: { id }, words, footnote, isSelected, onToggle, ...props }: FaceProps) {
  const { title, detail, amount, isMoneyIn, badge, badgeTone, spokenBadge } = words;
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  return (
    <Tappable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      label={[title, amount, detail, spokenBadge ?? badge, footnote].filter(Boolean).join(", ")}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      onPress={props.onPress ?? (() => (isSelecting ? onToggle(id) : openTransaction(id)))}
      onLongPress={() => onToggle(id)}
      style={[styles.face, isSelected && styles.selected, props.style]}
    >
      {isSelecting && <TickBox checked={isSelected} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="strong" tone={isMoneyIn ? "positive" : "text"} figure>
            {amount}
          </AppText>
        </View>
        <View style={[styles.line, styles.lower]}>
          <AppText variant="small" tone="secondary" style={styles.detail}>
            {detail}
          </AppText>
          {badge ? <Badge label={badge} tone={badgeTone} /> : null}
        </View>
        {footnote ? (
          <AppText variant="small" tone="secondary" figure>
            {footnote}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
}

type Props = RowProps & { someParts: readonly Portion[] | undefined; footnote: string | undefined };

export const TransactionRow = memo(function TransactionRow({ labels, someParts, ...face }: Props) {
  // The words follow the language.
  useTranslation();
  return <RowFace {...face} words={listedWords(labels, face.row, someParts)} style={useRowFrame().frame} />;
});

/** Each row draws its own sides and bottom. The heading above draws the first one's top. */
export const useRowFrame = themedStyles((palette) => ({
  frame: { borderWidth: 1, borderTopWidth: 0, borderColor: palette.border },
}));

const useStyles = themedStyles((palette) => ({
  face: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: palette.card,
    userSelect: "none",
  },
  selected: { backgroundColor: palette.tint },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: "row", justifyContent: "space-between", columnGap: SPACE.sm },
  lower: { flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", minHeight: 21, rowGap: 2 },
  detail: { flexGrow: 1 },
}));
