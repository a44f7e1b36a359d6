import { create } from "zustand";
import { i18n } from "@/lib/i18n";

interface Question<Answer> {
  title: string;
  message?: string;
  /** Cancel is added after these. */
  answers: readonly { value: Answer; label: string; kind?: "primary" | "plain" | "danger" }[];
  cancelLabel?: string;
}

interface DialogState {
  open: { question: Question<unknown>; settle: (answer: unknown) => void } | null;
  /** The places that can show a dialog, topmost last. iOS shows a modal over another only from inside it. */
  hosts: readonly string[];
}

export const useDialogs = create<DialogState>(() => ({ open: null, hosts: [] }));

/** Resolves with the chosen answer, or with null on Cancel. `Alert.alert` does nothing on the web. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
  useDialogs.getState().open?.settle(null);
  return new Promise((resolve) => {
    const settle = (answer: unknown) => {
      useDialogs.setState({ open: null });
      resolve(answer as Answer | null);
    };
    useDialogs.setState({ open: { question, settle } });
  });
}

interface Confirmation extends Omit<Question<boolean>, "answers"> {
  confirmLabel: string;
  danger?: boolean;
}

export async function confirm({ confirmLabel, danger, ...question }: Confirmation): Promise<boolean> {
  const answers = [{ value: true, label: confirmLabel, kind: danger ? "danger" : "primary" } as const];
  return (await ask({ ...question, answers })) ?? false;
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t("common.unsaved.title"),
    confirmLabel: i18n.t("common.unsaved.discard"),
    cancelLabel: i18n.t("common.unsaved.keep"),
    danger: true,
  });
