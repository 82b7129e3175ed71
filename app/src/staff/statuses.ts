import type { StaffStatus } from "@rollbook/core/records/choices";
import type { Status } from "../kit/badge";
import { t } from "../messages/i18n";

const LOOKS = {
  present: { icon: "present", tone: "accent" },
  absent: { icon: "absent", tone: "danger" },
  leave: { icon: "excused", tone: "info" },
} as const;

export function staffStatus(status: StaffStatus): Status {
  return { ...LOOKS[status], label: t(`staff.statuses.${status}`) };
}
