import { StyleSheet, type TextProps } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { TYPE } from "@/lib/theme/tokens";
import { PlainText } from "./PlainText";

const TONES = [
  "text",
  "secondary",
  "goldText",
  "gold",
  "onGold",
  "onBar",
  "onBarSecondary",
  "onAmber",
  "positive",
  "danger",
] as const;

export type Tone = (typeof TONES)[number];

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** A figure: tabular digits, aligned right, never squeezed by its neighbour. */
  figure?: boolean;
}

export function AppText({ variant = "body", tone = "text", figure, style, ...props }: AppTextProps) {
  const tones = useTones();
  return (
    <PlainText {...props} style={[variants[variant], tones[tone], figure ? styles.figure : styles.words, style]} />
  );
}

const variants = StyleSheet.create(TYPE);

const useTones = themedStyles(
  (palette) =>
    Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])) as Record<Tone, { color: string }>,
);

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  figure: { fontVariant: ["tabular-nums"], textAlign: "right", flexShrink: 0 },
});
