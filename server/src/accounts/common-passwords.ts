import { invalid } from "@rollbook/core/problems/problem";

/** What a guesser would start from: "Password123!" comes from "password", and so does "passwordpassword". */
function stemsOf(password: string): string[] {
  const whole = password.toLowerCase().trim();
  const unrepeated = /^(.+?)\1+$/u.exec(whole)?.[1] ?? whole;
  return [whole, unrepeated, whole.replace(/\P{L}{1,5}$/u, "")];
}

export async function refuseCommonPassword(field: string, password: string, signInName: string): Promise<void> {
  // Loaded on first use, since most runs of the server see no new password.
  const { COMMON_PASSWORDS } = await import("./password-list");
  const obvious = ["rollbook", signInName, signInName.split("@")[0]];
  const isGuessed = (stem: string): boolean =>
    stem.length <= 4 || obvious.includes(stem) || COMMON_PASSWORDS.includes(stem);
  if (stemsOf(password).some(isGuessed)) throw invalid(field, "common-password");
}
