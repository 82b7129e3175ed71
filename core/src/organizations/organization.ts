import { isTimeZone } from "../calendar/days";
import type { Member } from "../records/entities";
import { type Kind, optional, text } from "../records/field";
import { type } from "../records/schema";
import { ageBands } from "../reports/age-bands";
import { listCountries } from "./countries";

export interface Organization {
  id: string;
  name: string;
  country: string;
  timeZone: string;
  /** The first age of each of the organization's own bands, as in "0,6,13,18". */
  ageBands: string | null;
  createdAt: string;
}

/** Who someone is within one organization. */
export interface Membership {
  organization: Organization;
  member: Member;
}

const country: Kind<string> = {
  schema: type("string == 2")
    .narrow((code) => listCountries().some(({ id }) => id === code.toUpperCase()))
    .pipe((code) => code.toUpperCase()),
  error: "not-country",
};

const timeZone: Kind<string> = { schema: type("string <= 64").narrow(isTimeZone), error: "not-time-zone" };

export const ORGANIZATION_FORM = { name: text(80), country, timeZone, ageBands: optional(ageBands) };
