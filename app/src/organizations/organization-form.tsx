import { listCountries } from "@rollbook/core/organizations/countries";
import { getCountryForTimezone } from "countries-and-timezones";
import { compact, uniq } from "es-toolkit/array";
import { getCalendars, getLocales } from "expo-localization";
import { type ReactNode, useState } from "react";
import { useAccount, useAccountState } from "../accounts/use-account";
import { FormPage } from "../forms/form-page";
import { useForm } from "../forms/use-form";
import { PickerField } from "../kit/picker-field";
import { TextField } from "../kit/text-field";
import { t } from "../messages/i18n";

type Values = Record<"name" | "country" | "timeZone", string | null | undefined>;

function deviceGuess(): { country: string | undefined; timeZone: string | undefined } {
  const timeZone = getCalendars()[0]?.timeZone ?? undefined;
  return {
    timeZone,
    country: (timeZone && getCountryForTimezone(timeZone)?.id) || (getLocales()[0]?.regionCode ?? undefined),
  };
}

export function OrganizationForm(): ReactNode {
  const account = useAccount();
  const { user } = useAccountState();
  const [device] = useState(deviceGuess);
  const [countries] = useState(() => listCountries().sort((a, b) => a.name.localeCompare(b.name)));
  const zonesOf = (countryId: string | null | undefined): string[] =>
    countries.find(({ id }) => id === countryId)?.timezones ?? [];
  const form = useForm<Values>({
    draftKey: `${user?.id}/organizations`,
    defaults({ country = device.country }) {
      const zones = zonesOf(country);
      // A country with several zones gets no guess, unless this device is in one of them.
      const deviceFits = device.timeZone && getCountryForTimezone(device.timeZone)?.id === country;
      return { name: "", country, timeZone: deviceFits ? device.timeZone : zones.length === 1 ? zones[0] : undefined };
    },
  });
  const zones = uniq([
    ...compact([form.values.timeZone]),
    ...zonesOf(form.values.country),
    ...countries.flatMap(({ timezones }) => timezones).sort(),
  ]);
  const submit = {
    label: t("organizations.new"),
    onPress: () => form.submit(() => account.createOrganization(form.values)),
  };
  return (
    <FormPage title={t("organizations.new")} form={form} submit={submit}>
      <TextField {...form.field("name", t("fields.name"))} />
      <PickerField
        {...form.field("country", t("fields.country"))}
        options={countries.map(({ id, name }) => ({ id, label: name }))}
      />
      <PickerField
        {...form.field("timeZone", t("fields.timeZone"))}
        options={zones.map((id) => ({ id, label: id.replaceAll("_", " ") }))}
        hint={t("organizations.timeZoneHint")}
      />
    </FormPage>
  );
}
