import { type Completion, completionsFor, withSorting } from "@tracker/core/entry/completion";
import { useDeferredValue, useMemo } from "react";
import { Keyboard } from "react-native";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { sortingLabel } from "@/lib/transactions/wording";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";

/** Past descriptions that fit what is being typed. One tap brings its sorting too. */
export function Completions({ editor, onPicked }: { editor: Editor; onPicked: () => void }) {
  const { books } = editor.context;
  const { description, direction, categoryId } = useValues(editor, ({ description, direction, categoryId }) => ({
    description,
    direction,
    categoryId,
  }));
  const typed = useDeferredValue(description, "");
  const completions = useMemo(() => completionsFor(books, typed, direction), [books, typed, direction]).filter(
    (completion) => completion.description !== typed || (completion.sorting && !categoryId),
  );
  if (completions.length === 0) return null;

  function pick(completion: Completion) {
    editor.update((values, context) =>
      withSorting({ ...values, description: completion.description }, completion.sorting, context),
    );
    if (editor.form.getValues("amount")) Keyboard.dismiss();
    else editor.form.setFocus("amount");
    onPicked();
  }

  return (
    <Card>
      {completions.map((completion) => (
        <ListRow
          key={completion.description}
          title={completion.description}
          detail={completion.sorting ? sortingLabel(books, completion.sorting) : undefined}
          trailing={<Icon name="time-outline" tone="secondary" size={18} />}
          onPress={() => pick(completion)}
        />
      ))}
    </Card>
  );
}
