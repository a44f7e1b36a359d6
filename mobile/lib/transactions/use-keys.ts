/** What each key does, by its `KeyboardEvent.key`. */
type KeyActions = Readonly<Record<string, (isHeld: boolean) => void>>;

/** Only the web app hears a keyboard outside a text field. */
export function useKeys(_actions: KeyActions | null): void {}
