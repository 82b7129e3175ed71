import { problems } from "@rollbook/core/languages/fr/problems";
import { accounts } from "./accounts";
import { attendance } from "./attendance";
import { common } from "./common";
import { imports } from "./imports";
import { language } from "./language";
import { protection } from "./protection";
import { records } from "./records";
import { reports } from "./reports";
import { sync } from "./sync";
import { term } from "./term";

export const fr = {
  ...accounts,
  ...attendance,
  ...common,
  ...imports,
  ...language,
  ...problems,
  ...protection,
  ...records,
  ...reports,
  ...sync,
  ...term,
};
