// Runs cargo test with this script's arguments. #[sqlx::test] needs the database in DATABASE_URL to exist.
import { ensureDatabase } from "./lib/database";
import { MANIFEST_ARGUMENTS } from "./lib/paths";
import { runCommand, runScript } from "./lib/processes";

runScript(async () => {
  const databaseUrl = await ensureDatabase("lamha_test");
  await runCommand("cargo", ["test", ...MANIFEST_ARGUMENTS, ...process.argv.slice(2)], {
    DATABASE_URL: databaseUrl,
  });
});
