import { existsSync } from "node:fs";
import { join } from "node:path";
import { signInName } from "@rollbook/core/records/field";
import { issueResetCode } from "../accounts/passwords";
import { findUser } from "../accounts/users";
import { SQLITE_FILE } from "../database/open";
import { OperatorError } from "./operator-error";
import { locateDatabase, openOrExplain } from "./serve";

/** Prints a code instead of taking a password, so that the operator never learns the new one. */
export async function resetPassword(name: string, { data }: { data: string }): Promise<void> {
  const location = locateDatabase(data);
  if ("folder" in location && !existsSync(join(location.folder, SQLITE_FILE))) {
    throw new OperatorError(`There is no Rollbook database in ${location.folder}. Name its folder with --data.`);
  }
  const database = await openOrExplain(location);
  try {
    const email = signInName.schema(name);
    const user = typeof email === "string" && (await findUser(database.sql, email));
    if (!user) throw new OperatorError("No account has that sign-in name.");
    const code = await issueResetCode(database.sql, user.id, { by: "operator" }, Date.now());
    console.log(`Reset code: ${code}\nIt works once, for 48 hours, under "Forgot password?" on the sign-in screen.`);
  } finally {
    await database.close();
  }
}
