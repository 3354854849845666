import type { ColumnDefinitionBuilder } from "kysely";

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = (column) => column.notNull();
export const unique: Column = (column) => column.notNull().unique();
export const key: Column = (column) => column.notNull().primaryKey();
export const partOf =
  (parent: string): Column =>
  (column) =>
    column.notNull().references(parent).onDelete("cascade");
