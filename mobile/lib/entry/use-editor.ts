import { zodResolver } from "@hookform/resolvers/zod";
import { costlyPortions } from "@tracker/core/entry/costly";
import { editAt } from "@tracker/core/entry/edits";
import { entrySchema } from "@tracker/core/entry/schema";
import {
  BLANK_PORTION,
  type Entry,
  type EntryContext,
  type EntryValues,
  portionIn,
  type PortionValues,
} from "@tracker/core/entry/values";
import { useCallback, useMemo, useState, useSyncExternalStore } from "react";
import { type FieldPath, useFieldArray, useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useToday } from "../hooks/use-today";
import { useFormat } from "../i18n/format";
import { useBooks } from "../store/books";

/** The index of a part, or null for the transaction itself. */
export type At = number | null;

/** One open form. Every change goes through `update`, so that the fields that follow it are brought along. */
export interface Editor {
  readonly form: UseFormReturn<EntryValues, unknown, Entry>;
  readonly context: EntryContext;
  readonly partKeys: readonly string[];
  /** The categories in which the user has already kept a costly purchase, so that Save does not ask again. */
  readonly notEquipment: Set<string>;
  update(change: (values: EntryValues, context: EntryContext) => EntryValues): void;
  edit(at: At, change: Partial<PortionValues>): void;
  /** Runs the save that ends the form, without drawing the form again for the books that the save changes. */
  finish(save: () => Promise<unknown>): Promise<boolean>;
}

export function useEntryContext(): EntryContext {
  const books = useBooks();
  const today = useToday();
  const { decimalMark } = useFormat();
  return useMemo(() => ({ books, today, decimalMark }), [books, today, decimalMark]);
}

export const fieldAt = <Name extends keyof PortionValues>(at: At, name: Name) =>
  at === null ? name : (`parts.${at}.${name}` as const);

export function useEditor(initial: EntryValues, latest: EntryContext): Editor {
  const [held, hold] = useState<EntryContext | null>(null);
  const context = held ?? latest;
  const form = useForm<EntryValues, unknown, Entry>({
    defaultValues: initial,
    resolver: zodResolver(entrySchema(context)),
  });
  const [notEquipment] = useState(() => new Set(costlyPortions(initial, context).map(({ category }) => category.id)));
  const { fields, replace } = useFieldArray({ control: form.control, name: "parts" });

  return useMemo(() => {
    function setChanged(before: object | undefined, after: object, prefix = "") {
      const old = new Map(Object.entries(before ?? {}));
      for (const [name, value] of Object.entries(after)) {
        if (value !== old.get(name)) form.setValue((prefix + name) as FieldPath<EntryValues>, value);
      }
    }
    const update: Editor["update"] = (change) => {
      const before = form.getValues();
      const { parts, ...after } = change(before, context);
      setChanged(before, after);
      if (parts.length !== before.parts.length) replace(parts);
      else parts.forEach((part, index) => setChanged(before.parts[index], part, `parts.${index}.`));
      // One field's fix can be another's too, as when a larger amount makes room for the tax.
      if (form.formState.isSubmitted) void form.trigger();
    };
    const edit: Editor["edit"] = (at, change) => update((values) => editAt(values, at, change, context));
    const finish: Editor["finish"] = async (save) => {
      hold(context);
      const isSaved = Boolean(await save());
      if (!isSaved) hold(null);
      return isSaved;
    };
    return { form, context, partKeys: fields.map(({ id }) => id), notEquipment, update, edit, finish };
  }, [form, context, fields, replace, notEquipment]);
}

/** Renders again only when what is picked from the values differs. `pick` must depend on nothing else. */
export function useValues<Picked>({ form }: Editor, pick: (values: EntryValues) => Picked): Picked {
  return useWatch({ control: form.control, compute: pick });
}

export const portionAt = (values: EntryValues, at: At): PortionValues =>
  portionIn(at === null ? values : (values.parts[at] ?? BLANK_PORTION));

/** A yes or no about the values, which may depend on other things as well. */
export function useIsTrueOfValues({ form }: Editor, holds: (values: EntryValues) => boolean): boolean {
  const subscribe = useCallback(
    (callback: () => void) => form.subscribe({ formState: { values: true }, callback }),
    [form],
  );
  return useSyncExternalStore(subscribe, () => holds(form.getValues()));
}
