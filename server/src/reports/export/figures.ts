import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { byCode } from "@rollbook/core/beneficiaries/person";
import { COMPARISONS } from "@rollbook/core/reports/attendance";
import type { PrintableReport, Provenance } from "@rollbook/core/reports/printable";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { reportAttendance } from "../attendance";
import { type Census, meeting } from "../census";
import { reportComparison } from "../comparison";
import { lookUpNames } from "../names";
import { reportReach } from "../reach";
import type { Selection } from "../selection";
import { reportStaff } from "../staff";
import { reportTargets } from "../targets";

type Query = ReportQuery<"printable">;

async function describe({ reader, place }: Selection, { minRate, minSessions, names }: Query): Promise<Provenance> {
  const { organization, member, now, today } = reader.actor;
  const { timeZone } = organization;
  // A filter that is out of the reader's scope is still stated, by the id that they gave.
  const nameOf = async (entity: "projects" | "centers" | "groups", id: string | null): Promise<string | null> =>
    id && ((await lookUpNames(reader, entity, [id])).get(id) ?? id);
  return {
    organization: organization.name,
    project: await nameOf("projects", place.projectId),
    center: await nameOf("centers", place.centerId),
    group: await nameOf("groups", place.groupId),
    minRate,
    minSessions,
    withNames: names === "with",
    wholeOrganization: seesWholeOrganization(member),
    madeOn: today,
    madeAt: new Date(now).toLocaleTimeString("en-GB", { timeZone, timeStyle: "short" }),
    timeZone,
  };
}

/** Rows are put in the order of their codes too, since the order of their names would hint at them. */
function withoutNames({ attendance, staff, ...rest }: PrintableReport): PrintableReport {
  const atRisk = attendance.atRisk
    .map((person) => ({ ...person, firstName: "", lastName: "" }))
    .sort((a, b) => b.absences - a.absences || byCode(a, b));
  const rows = staff.rows.map((row) => ({ ...row, fullName: null })).sort((a, b) => a.staffId.localeCompare(b.staffId));
  return { ...rest, attendance: { ...attendance, atRisk }, staff: { ...staff, rows } };
}

/** The figures that every export holds, from the code that answers the screen. */
export async function gatherFigures(selection: Selection, census: Census, query: Query): Promise<PrintableReport> {
  const comparisons = [];
  for (const by of COMPARISONS) comparisons.push(await reportComparison(selection, { by }, census));
  const figures = {
    about: await describe(selection, query),
    attendance: await reportAttendance(selection, query),
    comparisons,
    reach: await reportReach(selection, meeting(query, census), query.by),
    targets: await reportTargets(selection),
    staff: await reportStaff(selection),
  };
  return figures.about.withNames ? figures : withoutNames(figures);
}
