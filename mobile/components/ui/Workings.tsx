import { View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { GIVES_WAY_TO_FIGURE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Tappable } from "./Tappable";

export interface Working {
  label: string;
  value: string;
  /** A form's line number, shown beside the label. */
  line?: string;
  total?: boolean;
  onPress?: () => void;
}

/** The steps behind a figure, so that it can be checked by hand. Rows that are false or null are left out. */
export function Workings({ rows }: { rows: readonly (Working | false | null | undefined)[] }) {
  return <Card>{rows.map((row, index) => row && <WorkingRow key={index} {...row} />)}</Card>;
}

function WorkingRow({ label, value, line, total, onPress }: Working) {
  const styles = useStyles();
  const style = [styles.row, total && styles.total];
  const content = (
    <>
      <AppText variant={total ? "action" : "body"} tone={total ? "text" : "secondary"} style={styles.label}>
        {label}
        {line ? <AppText variant="small" tone="secondary">{`  ${line}`}</AppText> : null}
      </AppText>
      <AppText variant={total ? "total" : "value"} tone={total ? "goldText" : "text"} figure>
        {value}
      </AppText>
    </>
  );
  const spoken = `${label}${line ? ` ${line}` : ""}: ${value}`;
  return onPress ? (
    <Tappable label={spoken} onPress={() => onPress()} style={style}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  total: { backgroundColor: palette.tint, paddingVertical: SPACE.md },
  label: GIVES_WAY_TO_FIGURE,
}));
