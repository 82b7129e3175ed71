import { isTimeZone } from "../calendar/days";
import type { Member } from "../records/entities";
import { flag, type Kind, optional, text } from "../records/field";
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
  /** Of its Admins. */
  requiresTwoStep?: boolean;
  createdAt: string;
}

/** Who someone is within one organization. */
export interface Membership {
  organization: Organization;
  member: Member;
  /** The organization stays shut to this member until they turn two-step sign-in on. */
  needsTwoStep?: boolean;
}

const country: Kind<string> = {
  schema: type("string == 2")
    .narrow((code) => listCountries().some(({ id }) => id === code.toUpperCase()))
    .pipe((code) => code.toUpperCase()),
  error: "not-country",
};

const timeZone: Kind<string> = { schema: type("string <= 64").narrow(isTimeZone), error: "not-time-zone" };

export const ORGANIZATION_FORM = { name: text(80), country, timeZone, ageBands: optional(ageBands) };
export const SETTINGS_FORM = { ...ORGANIZATION_FORM, requiresTwoStep: flag };
