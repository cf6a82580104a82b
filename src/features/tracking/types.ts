import type { ComponentType } from "react";
import type { RequestBody, ResponseBody, Schema } from "@/services/api";
import type { Confirmation } from "@/shared/components";

/** The resources that hold one amount per month. Each name is also a path segment and a locale file. */
export type TrackedResource = "assets" | "debts" | "goals";

export type RecordPage<Resource extends TrackedResource> =
  ResponseBody<`/clients/{clientId}/${Resource}`>;

export type RecordFields<Resource extends TrackedResource = TrackedResource> = RequestBody<
  `/clients/{clientId}/${Resource}`,
  "post"
>;

export interface TrackedRecord {
  id: string;
  entries: Schema<"MonthEntry">[];
  trend: Schema<"MonthEntry">[];
  projection?: Schema<"MonthEntry">[];
}

export interface RecordScope {
  resource: TrackedResource;
  clientId: string;
}

export interface TotalsCardProps<Totals> {
  totals: NonNullable<Totals>;
  trend: Schema<"MonthEntry">[];
}

export interface RecordRowProps<Item> {
  record: Item;
  onPress(): void;
}

export interface RecordFormProps<Item> {
  /** The record to edit. Without it, the form adds one with its first entry. */
  record?: Item;
  entryMonth: string;
  /** For the form's `FormSheet`. */
  sheetProps: { title: string; deletion?: Confirmation; onClose(): void };
  onSave(fields: RecordFields): Promise<void>;
}

/** What the sheets need to know about a resource. */
export interface RecordSheetOptions<Item> extends RecordScope {
  /** The month that a new entry starts with. */
  entryMonth: string;
  getName(record: Item): string;
  /** The figures at the top of the detail sheet. */
  Summary: ComponentType<{ record: Item }>;
  Form: ComponentType<RecordFormProps<Item>>;
}
