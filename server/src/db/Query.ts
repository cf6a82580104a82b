import { is, sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm";
import { PgTimestamp } from "drizzle-orm/pg-core";
import { getOnlyRow, type Database } from "./database.ts";

/** Returns the placeholder for one of the values that the query is called with. */
export type GetPlaceholder = (name: string) => Placeholder;

type Values = Record<string, unknown>;
type JsonRow = Record<string, unknown>;

/** A Drizzle select with a flat selection. */
interface Select<Row = JsonRow> extends SQLWrapper {
  _: { selectedFields: object; result: Row[] };
}

interface Definition {
  id: number;
  buildSelect(db: Database, getPlaceholder: GetPlaceholder): Select;
}

interface Subquery {
  definition: Definition;
  values: Values;
}

interface Statement {
  execute(values: Values): Promise<Record<string, JsonRow[]>[]>;
}

/** The `from` of a select whose fields are all subqueries. */
export const SINGLE_ROW = sql`(select) as single_row`;

const statementsByDatabase = new WeakMap<Database, Map<string, Statement>>();
let definitionCount = 0;

/** A scalar subquery that holds all rows as JSON, which Node decodes several times faster than columns. */
function selectJsonRows(select: Select): SQL<JsonRow[]> {
  const fields = Object.entries(select._.selectedFields);
  const columnNames = fields.map(([name]) => sql.identifier(name));
  const instantNames = fields.filter(([, field]) => is(field, PgTimestamp)).map(([name]) => name);

  function parseInstants(rows: JsonRow[]): JsonRow[] {
    for (const name of instantNames) {
      for (const row of rows) row[name] &&= new Date(row[name] as string);
    }
    return rows;
  }
  return sql`(select coalesce(json_agg(rows), '[]') from ${select} as rows ${columnNames})`.mapWith(
    parseInstants,
  );
}

function prepareStatement(db: Database, subqueries: Subquery[], name: string): Statement {
  const fields = subqueries.map(({ definition }, index): [number, SQL<JsonRow[]>] => [
    index,
    selectJsonRows(definition.buildSelect(db, (name) => sql.placeholder(`${index}.${name}`))),
  ]);
  return db.select(Object.fromEntries(fields)).from(SINGLE_ROW).prepare(name);
}

function getStatement(db: Database, subqueries: Subquery[]): Statement {
  const statements = statementsByDatabase.get(db) ?? new Map<string, Statement>();
  statementsByDatabase.set(db, statements);
  const name = subqueries.map(({ definition }) => definition.id).join();
  const statement = statements.get(name) ?? prepareStatement(db, subqueries, name);
  statements.set(name, statement);
  return statement;
}

/** One or more selects with their values. They run as one prepared statement, so in one round trip and one snapshot. */
export class Query<Result> {
  readonly subqueries: Subquery[];
  /** `rowLists` has one item per subquery. */
  readonly createResult: (rowLists: JsonRow[][]) => Result;

  constructor(subqueries: Subquery[], createResult: (rowLists: JsonRow[][]) => Result) {
    this.subqueries = subqueries;
    this.createResult = createResult;
  }

  map<Mapped>(mapResult: (result: Result) => Mapped): Query<Mapped> {
    return new Query(this.subqueries, (rowLists) => mapResult(this.createResult(rowLists)));
  }

  async run(db: Database): Promise<Result> {
    const allValues: Values = {};
    for (const [index, { values }] of this.subqueries.entries()) {
      for (const name in values) allValues[`${index}.${name}`] = values[name];
    }
    const rows = await getStatement(db, this.subqueries).execute(allValues);
    return this.createResult(Object.values(getOnlyRow(rows)));
  }
}

/**
 * Declares a select for frequently used routes, where building, planning and sending it would cost
 * more than running it. Fields arrive as JSON values: timestamp columns become a `Date`, `mapWith`
 * does not apply, and `bytea` is not supported.
 */
export function defineQuery<Row>(
  buildSelect: (db: Database, getPlaceholder: GetPlaceholder) => Select<Row>,
): (values: Values) => Query<Row[]> {
  const definition = { id: ++definitionCount, buildSelect } as Definition;
  return (values) => new Query([{ definition, values }], ([rows]) => rows as Row[]);
}

/** Like `Promise.all`, for queries. */
export function combineQueries<Results extends unknown[]>(
  ...queries: { [Index in keyof Results]: Query<Results[Index]> }
): Query<Results> {
  return new Query(
    queries.flatMap((query) => query.subqueries),
    (rowLists) =>
      queries.map((query) =>
        query.createResult(rowLists.splice(0, query.subqueries.length)),
      ) as Results,
  );
}
