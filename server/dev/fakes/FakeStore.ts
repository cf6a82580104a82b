import type { Pool } from "pg";

const CREATE_TABLE_SQL = `
  select pg_advisory_xact_lock(hashtext('fakes.records'));
  create schema if not exists fakes;
  create table if not exists fakes.records (
    collection text, key text, value jsonb not null, primary key (collection, key)
  )`;

/** Keeps a fake provider's records in the dev database, so that both survive a restart together. */
export class FakeStore<Value extends object> {
  private readonly pool: Pool;
  private readonly collection: string;
  private tableCreation: Promise<unknown> | undefined;

  constructor(pool: Pool, collection: string) {
    this.pool = pool;
    this.collection = collection;
  }

  async findValue(key: string): Promise<Value | undefined> {
    const [value] = await this.runQuery(
      "select value from fakes.records where collection = $1 and key = $2",
      [key],
    );
    return value;
  }

  async saveValue(key: string, value: Value): Promise<void> {
    await this.runQuery(
      "insert into fakes.records values ($1, $2, $3) on conflict (collection, key) do update set value = $3",
      [key, JSON.stringify(value)],
    );
  }

  /** Does nothing for a missing key. */
  async updateValue(key: string, changes: Partial<Value>): Promise<void> {
    await this.runQuery(
      "update fakes.records set value = value || $3 where collection = $1 and key = $2",
      [key, JSON.stringify(changes)],
    );
  }

  async deleteValue(key: string): Promise<void> {
    await this.runQuery("delete from fakes.records where collection = $1 and key = $2", [key]);
  }

  private async runQuery(statement: string, parameters: string[]): Promise<Value[]> {
    await (this.tableCreation ??= this.pool.query(CREATE_TABLE_SQL));
    const { rows } = await this.pool.query<{ value: Value }>(statement, [
      this.collection,
      ...parameters,
    ]);
    return rows.map((row) => row.value);
  }
}
