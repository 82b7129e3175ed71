import { accounts } from "./accounts";
import { attendance } from "./attendance";
import { common } from "./common";
import { imports } from "./imports";
import { language } from "./language";
import { problems } from "./problems";
import { records } from "./records";
import { reports } from "./reports";
import { sync } from "./sync";
import { term } from "./term";

export const es = {
  ...accounts,
  ...attendance,
  ...common,
  ...imports,
  ...language,
  ...problems,
  ...records,
  ...reports,
  ...sync,
  ...term,
};
