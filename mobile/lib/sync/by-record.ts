import type { RecordType } from "@tracker/core/records/record-types";

export interface RecordAddress {
  readonly type: RecordType;
  readonly id: string;
}

/** A map by type and id that builds no key for each record. */
export class ByRecord<Value> {
  private readonly byType = new Map<RecordType, Map<string, Value>>();

  get({ type, id }: RecordAddress): Value | undefined {
    return this.byType.get(type)?.get(id);
  }

  set({ type, id }: RecordAddress, value: Value): void {
    const values = this.byType.get(type);
    if (values) values.set(id, value);
    else this.byType.set(type, new Map([[id, value]]));
  }

  delete({ type, id }: RecordAddress): boolean {
    return this.byType.get(type)?.delete(id) ?? false;
  }

  /** Grouped by type, each in the order in which it was first set. */
  values(): Value[] {
    return [...this.byType.values()].flatMap((values) => [...values.values()]);
  }
}
