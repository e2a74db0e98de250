import { execFile, execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { Client } from "pg";
import { findFreePort } from "@/scripts/lib/serverProcess";

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): { uid: number; gid: number } {
  const { uid, gid } = os.userInfo();
  if (uid !== 0) return { uid, gid };
  const getId = (option: string): number => Number(execFileSync("id", [option, "postgres"]));
  return { uid: getId("-u"), gid: getId("-g") };
}

/** Debian keeps pg_ctl outside PATH. */
function findPgCtl(): string {
  return fs.globSync("/usr/lib/postgresql/*/bin/pg_ctl").sort().at(-1) ?? "pg_ctl";
}

/** A temporary PostgreSQL server on loopback, which a test may crash. */
export class PostgresCluster {
  private readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), "lamha-postgres-"));
  private readonly owner = getClusterOwner();

  private constructor(private readonly port: number) {}

  static async create(): Promise<PostgresCluster> {
    const cluster = new PostgresCluster(await findFreePort());
    fs.chownSync(cluster.directory, cluster.owner.uid, cluster.owner.gid);
    const options = "--username=lamha --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync";
    await cluster.runPgCtl("init", "--options", options);
    await cluster.start();
    return cluster;
  }

  buildUrl(databaseName: string): string {
    return `postgres://lamha@127.0.0.1:${this.port}/${databaseName}?sslmode=disable`;
  }

  async copyDatabase(sourceName: string, targetName: string): Promise<void> {
    const client = new Client(this.buildUrl("postgres"));
    await client.connect();
    await client.query(`CREATE DATABASE ${targetName} TEMPLATE ${sourceName}`).finally(() => client.end());
  }

  start(): Promise<void> {
    // fsync guards against a crash of the operating system, which no test causes.
    const options = `-h 127.0.0.1 -p ${this.port} -c unix_socket_directories= -c fsync=off`;
    return this.runPgCtl("start", "--log", "postgres.log", "--options", options);
  }

  /** Stops without a checkpoint, so the next start recovers from the write-ahead log. */
  crash(): Promise<void> {
    return this.runPgCtl("stop", "--mode", "immediate");
  }

  async remove(): Promise<void> {
    await this.crash();
    fs.rmSync(this.directory, { recursive: true });
  }

  private async runPgCtl(...args: string[]): Promise<void> {
    const options = { ...this.owner, cwd: this.directory };
    await promisify(execFile)(findPgCtl(), [...args, "--pgdata", "data"], options);
  }
}
