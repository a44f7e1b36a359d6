import type { Portion, Transaction } from "@tracker/core/records/transaction";
import { memo } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { TickBox } from "@/components/ui/CheckRow";
import { Tappable, type TappableProps } from "@/components/ui/Tappable";
import { openTransaction } from "@/lib/navigation/destinations";
import { themedStyles } from "@/lib/theme/styles";
import { GIVES_WAY_TO_FIGURE, SPACE } from "@/lib/theme/tokens";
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
      style={[styles.face, isSelecting && styles.besideTick, isSelected && styles.selected, props.style]}
    >
      {isSelecting && (
        <View style={styles.tick}>
          <TickBox checked={isSelected} />
        </View>
      )}
      <View style={styles.line}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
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
    </Tappable>
  );
}

type Props = RowProps & { someParts: readonly Portion[] | undefined; footnote: string | undefined };

export const TransactionRow = memo(function TransactionRow({ labels, someParts, ...face }: Props) {
  return <RowFace {...face} words={listedWords(labels, face.row, someParts)} style={useRowFrame().frame} />;
});

/** Each row draws its own sides and bottom. The heading above draws the first one's top. */
export const useRowFrame = themedStyles((palette) => ({
  frame: { borderWidth: 1, borderTopWidth: 0, borderColor: palette.border },
}));

const useStyles = themedStyles((palette) => ({
  face: {
    gap: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: palette.card,
    userSelect: "none",
  },
  selected: { backgroundColor: palette.tint },
  besideTick: { paddingLeft: 46 },
  tick: { position: "absolute", top: 0, bottom: 0, left: 14, justifyContent: "center" },
  line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: SPACE.sm },
  title: GIVES_WAY_TO_FIGURE,
  lower: { alignItems: "center", minHeight: 21, rowGap: 2 },
  detail: { flexGrow: 1 },
}));
