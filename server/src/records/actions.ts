import type { CommandName } from "@rollbook/core/commands/registry";
import { MERGE_FORM, OTHER_FORM } from "@rollbook/core/duplicates/merge";
import { BY_CODE_FORM } from "@rollbook/core/enrollments/by-code";
import { LEAVE_FORM, MOVE_FORM } from "@rollbook/core/enrollments/moves";
import { COPY_FORM } from "@rollbook/core/groups/copy";
import type { Collection } from "@rollbook/core/records/collections";
import type { Kinds } from "@rollbook/core/records/field";
import { SERIES_FORM } from "@rollbook/core/sessions/series";
import { FOLLOWING_FORM } from "@rollbook/core/sessions/series-commands";
import { ACCOUNT_FORM } from "@rollbook/core/staff/commands";

interface RecordAction {
  collection: Collection;
  action: string;
  command: CommandName;
  summary: string;
  form?: Kinds | undefined;
}

function action(path: `${Collection}/${string}`, command: CommandName, summary: string, form?: Kinds): RecordAction {
  const [collection, name] = path.split("/") as [Collection, string];
  return { collection, action: name, command, summary, form };
}

/** Commands on one record, as `POST /:collection/:id/:action`. */
export const ACTIONS = [
  action("activities/series", "activities.addSeries", "Schedule repeating sessions", SERIES_FORM),
  action("sessions/cancel", "sessions.cancel", "Cancel a session"),
  action("sessions/restore", "sessions.restore", "Undo a cancellation"),
  action("sessions/change-following", "sessions.changeFollowing", "Change a series from here on", FOLLOWING_FORM),
  action("sessions/cancel-following", "sessions.cancelFollowing", "Cancel a series from here on"),
  action("sessions/restore-following", "sessions.restoreFollowing", "Undo a series' cancellations from here on"),
  action("sessions/delete-following", "sessions.deleteFollowing", "Delete a series from here on"),
  action("beneficiaries/restore", "beneficiaries.restore", "Undo a soft delete"),
  action("beneficiaries/withdraw-consent", "beneficiaries.withdrawConsent", "Record that consent was withdrawn"),
  action("beneficiaries/renew-consent", "beneficiaries.renewConsent", "Record that consent was given again"),
  action("beneficiaries/merge", "beneficiaries.merge", "Merge a duplicate into this person", MERGE_FORM),
  action(
    "beneficiaries/distinct",
    "beneficiaries.markDistinct",
    "Record that another person is no duplicate",
    OTHER_FORM,
  ),
  action("groups/enroll", "enrollments.byCode", "Enroll someone by code and name", BY_CODE_FORM),
  action("groups/move", "groups.movePeople", "Move people to another group from a date", MOVE_FORM),
  action("groups/leave", "groups.releasePeople", "End people's enrollments on a date", LEAVE_FORM),
  action("groups/copy", "groups.copy", "Copy a group to a new term", COPY_FORM),
  action("staff/account", "staff.linkAccount", "Link an account by its sign-in name", ACCOUNT_FORM),
  action("members/revoke", "members.delete", "Revoke a member"),
];
