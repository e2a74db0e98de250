import type { Database, Unsubscribe } from "@/services/types";
import { migrateCache } from "@/sync/migrations";
import type { Connection, TableName } from "@/sync/types";

export interface Transaction extends Connection {
  /** The tables whose readers are told to read again after the commit. */
  changedTables: Set<TableName>;
}

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * One user's SQLite database. Reads and writes share one connection and run one at a time, so a
 * read never sees part of a transaction. A task must not call `read` or `write` again.
 */
export class Cache {
  private database: Database | null = null;
  private isClosed = false;
  private lastTask: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly openDatabase: () => Promise<Database>) {}

  read<Result>(task: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => task(await this.connect()));
  }

  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const database = await this.connect();
      const transaction = createTransaction(database);
      const result = await runInTransaction(database, () => task(transaction));
      this.listeners.forEach((listener) => listener(transaction.changedTables));
      return result;
    });
  }

  subscribe(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Closes the database after the tasks that are already queued. */
  close(): Promise<void> {
    return this.enqueueTask(async () => {
      this.isClosed = true;
      await this.database?.closeAsync();
      this.database = null;
    });
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private async connect(): Promise<Database> {
    if (this.isClosed) throw new Error("The cache is closed");
    if (this.database) return this.database;

    const database = await this.openDatabase();
    try {
      await database.execAsync("PRAGMA journal_mode = WAL");
      await runInTransaction(database, () => migrateCache(database));
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    this.database = database;
    return database;
  }
}

function createTransaction(database: Database): Transaction {
  return {
    changedTables: new Set(),
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, params) => database.runAsync(sql, params),
    getAllAsync: (sql, params) => database.getAllAsync(sql, params),
    getFirstAsync: (sql, params) => database.getFirstAsync(sql, params),
  };
}

async function runInTransaction<Result>(database: Database, task: () => Promise<Result>): Promise<Result> {
  await database.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await database.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
    await database.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
