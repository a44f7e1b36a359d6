import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "./Button";
import { Panel } from "./Panel";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  valueText?: string;
  /** The system's picker. iOS draws it in place and not as a dialog, so it gets a panel. */
  picker: ReactNode;
  onDone?: () => void;
  children: ReactNode;
}

export function WheelButton({ label, valueText, picker, onDone, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const done = () => {
    onDone?.();
    setOpen(false);
  };
  return (
    <>
      <Tappable label={label} aria-valuetext={valueText} onPress={show}>
        {children}
      </Tappable>
      {open && (
        <Panel title={label} onClose={() => setOpen(false)} footer={<Button label={t("common.done")} onPress={done} />}>
          {picker}
        </Panel>
      )}
    </>
  );
}
