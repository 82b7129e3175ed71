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

/** Every text that the app shows. Refusals are worded in core, because the API says them too. */
export const en = {
  ...common,
  ...accounts,
  ...records,
  ...attendance,
  ...reports,
  ...sync,
  ...term,
  ...imports,
  ...language,
  ...protection,
};
