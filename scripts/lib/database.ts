import { randomBytes } from "node:crypto";
import os from "node:os";
import { Client, defaults, escapeIdentifier } from "pg";

// pg reads only $USER; the server's driver and psql ask the operating system.
defaults.user ??= os.userInfo().username;

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Returns the address of the database `name` on the PostgreSQL server that DATABASE_URL names. */
function buildDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://localhost");
  url.pathname = name;
  return url.href;
}

async function withMaintenanceClient(action: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(buildDatabaseUrl("postgres"));
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}). ` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.",
    );
  }
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

/** Returns DATABASE_URL, or else the address of the local database `defaultName`, and creates it if missing. */
export async function ensureDatabase(defaultName: string): Promise<string> {
  const url = process.env.DATABASE_URL ?? buildDatabaseUrl(defaultName);
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (!name) throw new Error("DATABASE_URL must end with a database name.");
  await withMaintenanceClient(async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
  return url;
}

/** Creates an empty database with a unique name. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `lamha_scratch_${randomBytes(6).toString("hex")}`;
  await withMaintenanceClient((client) => client.query(`CREATE DATABASE ${name}`));
  return {
    url: buildDatabaseUrl(name),
    drop: () => withMaintenanceClient((client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
