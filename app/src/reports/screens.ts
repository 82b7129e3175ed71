import type { Screen } from "../navigation/screens";
import { AtRiskScreen } from "./at-risk";
import { PeopleScreen } from "./people";
import { ReportsScreen } from "./reports-screen";
import { SessionListScreen } from "./session-list-screen";

import { StaffDaysScreen } from "./staff";

const permission = "reports.browse";

export const REPORT_SCREENS: Screen[] = [
  { name: "reports", path: "reports", component: ReportsScreen, permission },
  { name: "reports.people", path: "reports/people", component: PeopleScreen, permission },
  { name: "reports.sessions", path: "reports/sessions", component: SessionListScreen, permission },
  { name: "reports.staffDays", path: "reports/staff-days", component: StaffDaysScreen, permission },
  { name: "reports.atRisk", path: "reports/at-risk", component: AtRiskScreen, permission },
];
