import { useState } from "react";
import { useTranslation } from "react-i18next";
import { problemText } from "@/lib/i18n";
import { Notice } from "./Notice";

type Task = () => Promise<unknown>;

const codeOf = (error: unknown) => (error instanceof Error && "code" in error ? String(error.code) : "unknown");

/** Runs a call to the server. `failure` is the notice for its refusal, with Retry when the server was out of reach. */
export function useAttempt() {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ code: string; task: Task } | null>(null);

  async function attempt(task: Task): Promise<void> {
    setBusy(true);
    setFailed(null);
    try {
      await task();
    } catch (error) {
      setFailed({ code: codeOf(error), task });
    } finally {
      setBusy(false);
    }
  }

  const retry =
    failed?.code === "unreachable" ? { label: t("common.retry"), onPress: () => attempt(failed.task) } : undefined;
  const failure = failed && <Notice kind="danger" text={problemText(failed.code, t)} action={retry} />;
  return { attempt, busy, failure };
}
