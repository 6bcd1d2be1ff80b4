// Runs the server's tests against the MySQL server in MYSQL_DSN. Arguments go to `go test`.
import { checkMysqlConnection, getMysqlDsn } from "./mysql";
import { runCommand } from "./runCommand";
import { runGo } from "./runGo";

runCommand(async () => {
  await checkMysqlConnection();
  // -count=1 disables the test cache, which cannot see a change in the database server.
  await runGo(["test", "-count=1", "./...", ...process.argv.slice(2)], {
    MYSQL_DSN: getMysqlDsn(),
  });
});
