import { setFiled, setPaid } from "@tracker/core/sales-tax/marks";
import type { FilingPeriod } from "@tracker/core/sales-tax/periods";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { save } from "@/components/ui/save";
import { SideBySide } from "@/components/ui/SideBySide";
import { useFormat } from "@/lib/i18n/format";
import { currentBooks } from "@/lib/store/books";

const ACTIONS = {
  markFiled: { change: setFiled, isMarked: true },
  refile: { change: setFiled, isMarked: true },
  refileAndPay: { change: setFiled, isMarked: true },
  unmarkFiled: { change: setFiled, isMarked: false },
  markPaid: { change: setPaid, isMarked: true },
  unmarkPaid: { change: setPaid, isMarked: false },
};

interface Props {
  period: FilingPeriod;
  action: keyof typeof ACTIONS;
  primary?: boolean;
}

export function MarkButton({ period, action, primary }: Props) {
  const { t } = useTranslation();
  const name = useFormat().period(period);
  const { change, isMarked } = ACTIONS[action];
  const label = t(`taxes.actions.${action}`);
  const mark = () =>
    save(
      change(currentBooks(), period, isMarked ? new Date().toISOString() : null),
      t(`taxes.done.${action}`, { period: name }),
    );
  return <Button label={label} spokenLabel={`${label}, ${name}`} kind={primary ? "primary" : "plain"} onPress={mark} />;
}

/** Filed and Paid, in either order. With `canUndo`, a mark that is set has a button that takes it back. */
export function MarkButtons({ period, canUndo }: { period: FilingPeriod; canUndo?: boolean }) {
  const { filedAt, paidAt } = period;
  return (
    <SideBySide narrowest={110}>
      {(canUndo || !filedAt) && (
        <MarkButton period={period} action={filedAt ? "unmarkFiled" : "markFiled"} primary={!filedAt} />
      )}
      {(canUndo || !paidAt) && (
        <MarkButton period={period} action={paidAt ? "unmarkPaid" : "markPaid"} primary={Boolean(filedAt) && !paidAt} />
      )}
    </SideBySide>
  );
}
