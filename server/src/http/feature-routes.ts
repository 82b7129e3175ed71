import { securityRoutes } from "../accounts/security-routes";
import { approvalRoutes } from "../approvals/routes";
import { attendanceRoutes } from "../attendance/routes";
import { auditRoutes } from "../audit/routes";
import { erasureRoutes } from "../erasure/routes";
import { downloadRoutes } from "../exports/routes";
import { listRoutes } from "../imports/list-routes";
import { importRoutes } from "../imports/routes";
import { memberRoutes } from "../members/routes";
import { organizationRoutes } from "../organizations/routes";
import { photoRoutes } from "../photos/routes";
import { recordRoutes } from "../records/routes";
import { reportRoutes } from "../reports/routes";
import { staffAttendanceRoutes } from "../staff/routes";
import { syncRoutes } from "../sync/routes";

export const FEATURE_ROUTES = [
  securityRoutes,
  organizationRoutes,
  recordRoutes,
  memberRoutes,
  photoRoutes,
  attendanceRoutes,
  staffAttendanceRoutes,
  reportRoutes,
  syncRoutes,
  approvalRoutes,
  auditRoutes,
  erasureRoutes,
  downloadRoutes,
  importRoutes,
  listRoutes,
];
