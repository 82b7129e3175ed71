import { signInName } from "@rollbook/core/records/field";
import { issueResetCode } from "../accounts/passwords";
import { removeTwoStep } from "../accounts/two-step";
import { findUser } from "../accounts/users";
import { locateExistingDatabase } from "./environment";
import { openOrExplain } from "./open-database";
import { OperatorError } from "./operator-error";

/** Prints a code instead of taking a password, so that the operator never learns the new one. */
export async function resetPassword(
  name: string,
  { data, twoStep }: { data: string; twoStep?: boolean },
): Promise<void> {
  const database = await openOrExplain(locateExistingDatabase(data));
  try {
    const email = signInName.schema(name);
    const user = typeof email === "string" && (await findUser(database.sql, email));
    if (!user) throw new OperatorError("No account has that sign-in name.");
    if (twoStep) {
      await removeTwoStep({ database, now: Date.now }, user.id, "two-step-off-by-operator");
      console.log("Two-step sign-in is off for this account.");
    }
    const code = await issueResetCode(database.sql, user.id, { by: "operator" }, Date.now());
    console.log(`Reset code: ${code}\nIt works once, for 48 hours, under "Forgot password?" on the sign-in screen.`);
  } finally {
    await database.close();
  }
}
