import { themedStyles } from "@/lib/theme/styles";
import { AppText } from "./AppText";

type BadgeTone = "goldText" | "positive" | "danger" | "secondary";

export function Badge({ label, tone = "goldText" }: { label: string; tone?: BadgeTone }) {
  const styles = useStyles();
  return (
    <AppText variant="badge" tone={tone} style={[styles.badge, styles[tone]]}>
      {label}
    </AppText>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: { paddingHorizontal: 7, paddingVertical: 3 },
  goldText: { backgroundColor: palette.tint },
  positive: { backgroundColor: palette.positiveTint },
  danger: { backgroundColor: palette.dangerTint },
  secondary: { backgroundColor: palette.page },
}));
