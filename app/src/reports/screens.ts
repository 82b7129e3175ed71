import type { Screen } from "../navigation/screens";
import { ReportsScreen } from "./reports-screen";

export const REPORT_SCREENS: Screen[] = [
  { name: "reports", path: "reports", component: ReportsScreen, permission: "reports.browse" },
];
