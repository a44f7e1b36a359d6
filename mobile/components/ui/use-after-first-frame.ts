import { useDeferredValue } from "react";

/** False for the first frame, and for the first after `subject` changes, so that what is out of sight can wait. */
export function useAfterFirstFrame(subject: unknown = true): boolean {
  return useDeferredValue(subject, null) === subject;
}
