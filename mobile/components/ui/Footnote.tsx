import { AppText } from "./AppText";

export function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="small" tone="secondary">
      {text}
    </AppText>
  );
}
