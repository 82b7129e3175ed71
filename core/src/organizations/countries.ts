import { getAllCountries } from "countries-and-timezones";

export interface Country {
  id: string;
  name: string;
  timezones: string[];
}

// Kosovo has only a user-assigned code, so the time zone database omits it.
const KOSOVO: Country = { id: "XK", name: "Kosovo", timezones: ["Europe/Belgrade"] };

export function listCountries(): Country[] {
  return [...Object.values(getAllCountries()), KOSOVO];
}
