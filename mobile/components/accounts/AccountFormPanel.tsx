import { zodResolver } from "@hookform/resolvers/zod";
import { accountFormSchema, renameFormSchema } from "@tracker/core/accounts/account-form";
import { manualAccount } from "@tracker/core/accounts/accounts";
import { edit } from "@tracker/core/books/change";
import { type Account, ACCOUNT_TYPES } from "@tracker/core/records/account";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormChoice, FormText } from "@/components/ui/form-fields";
import { Panel } from "@/components/ui/Panel";
import { save } from "@/components/ui/save";
import { SideBySide } from "@/components/ui/SideBySide";
import { newId } from "@/lib/store/books";

/** Adds a manual account, or edits one. Of a linked account, only the name is the user's to change. */
export function AccountFormPanel({ account, onClose }: { account?: Account; onClose: () => void }) {
  const { t } = useTranslation();
  const isLinked = account?.source === "linked";
  const { name = "", type = "chequing", institution = "", mask = "" } = account ?? {};
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(isLinked ? renameFormSchema : accountFormSchema),
    defaultValues: { name, type, institution, mask },
  });
  const submit = handleSubmit(async (fields) => {
    const record = account ? { ...account, ...fields } : manualAccount({ ...fields, id: newId() });
    const done = t(account ? "accounts.form.saved" : "accounts.form.added", { name: fields.name });
    if (await save([edit("account", record)], done)) onClose();
  });
  const title = account ? t(isLinked ? "accounts.detail.rename" : "accounts.detail.edit") : t("accounts.addManual");
  return (
    <Panel
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={submit} busy={formState.isSubmitting} />}
    >
      <FormText control={control} name="name" label={t("accounts.form.name")} autoFocus onSubmitEditing={submit} />
      {!isLinked && (
        <>
          <FormChoice
            control={control}
            name="type"
            label={t("accounts.form.type")}
            choices={ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.types.${value}`) }))}
          />
          <SideBySide>
            <FormText
              control={control}
              name="institution"
              label={t("accounts.form.institution")}
              placeholder={t("common.optional")}
            />
            <FormText
              control={control}
              name="mask"
              label={t("accounts.form.mask")}
              placeholder={t("common.optional")}
              inputMode="numeric"
            />
          </SideBySide>
        </>
      )}
    </Panel>
  );
}
