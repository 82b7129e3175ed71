import { seesWholeOrganization } from "@rollbook/core/access/reach";
import { byCode } from "@rollbook/core/beneficiaries/person";
import { COMPARISONS } from "@rollbook/core/reports/attendance";
import type { PrintableReport, Provenance } from "@rollbook/core/reports/printable";
import type { ReportQuery } from "@rollbook/core/reports/queries";
import { reportAttendance } from "../attendance";
import { type Census, meeting, takeCensus } from "../census";
import { reportComparison } from "../comparison";
import { lookUpNames } from "../names";
import { reportReach } from "../reach";
import { historyOf, pagesIn, type Selection } from "../selection";
import { reportStaff } from "../staff";
import { reportTargets } from "../targets";
import { meanwhile, together } from "../together";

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

/** The figures that every export holds, from the code that answers the screen, and the census behind them. */
export async function gatherFigures(
  selection: Selection,
  query: Query,
): Promise<{ figures: PrintableReport; census: Census }> {
  // The database answers in order. The ledger comes first, so that this thread can count it during the longer reads.
  await historyOf(selection);
  const [targets, about] = await together([reportTargets(selection), describe(selection, query), pagesIn(selection)]);
  const counting = takeCensus(selection, query.bands);
  const staffing = meanwhile(() => reportStaff(selection));
  const [census, attendance, comparisons, reach, staff] = await together([
    counting,
    reportAttendance(selection, query, staffing),
    together(COMPARISONS.map((by) => reportComparison(selection, { by }, counting))),
    counting.then((everyone) => reportReach(selection, meeting(query, everyone), query.by)),
    staffing,
  ]);
  const figures = { about, attendance, comparisons, reach, targets, staff };
  return { figures: about.withNames ? figures : withoutNames(figures), census };
}
