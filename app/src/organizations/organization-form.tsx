import { listCountries } from "@rollbook/core/organizations/countries";
import { isProblem } from "@rollbook/core/problems/problem";
import { foldForSearch } from "@rollbook/core/records/search";
import { getCountryForTimezone } from "countries-and-timezones";
import { compact, sortBy, uniq } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { getCalendars, getLocales } from "expo-localization";
import { type ReactNode, useState } from "react";
import { useTwoStepSetup } from "../accounts/two-step-setup";
import { useAccount, useAccountState } from "../accounts/use-account";
import { useOnline } from "../data/use-online";
import { useMembership, useStore } from "../data/use-store";
import { FormPage } from "../forms/form-page";
import { draftKeyOf } from "../forms/kept-drafts";
import { type Form, useForm } from "../forms/use-form";
import { CheckField } from "../kit/check-field";
import type { Option } from "../kit/option-dialog";
import { PickerField } from "../kit/picker-field";
import { TextField } from "../kit/text-field";
import { countryName } from "../messages/countries";
import { t } from "../messages/i18n";
import { useNavigator } from "../navigation/routes";

type Values = Record<"name" | "country" | "timeZone", string | null | undefined> & {
  ageBands?: string | null | undefined;
  requiresTwoStep?: boolean | null | undefined;
};

function deviceGuess(): { country: string | undefined; timeZone: string | undefined } {
  const timeZone = getCalendars()[0]?.timeZone ?? undefined;
  return {
    timeZone,
    country: (timeZone && getCountryForTimezone(timeZone)?.id) || (getLocales()[0]?.regionCode ?? undefined),
  };
}

const countries = once(listCountries);

function countryOptions(): Option[] {
  const options = countries().map(({ id }) => ({ id, label: countryName(id) }));
  return sortBy(options, [({ label }) => foldForSearch(label)]);
}

function zonesOf(countryId: string | null | undefined): string[] {
  return countries().find(({ id }) => id === countryId)?.timezones ?? [];
}

function organizationFields(form: Form<Values>): ReactNode {
  const everyZone = countries()
    .flatMap(({ timezones }) => timezones)
    .sort();
  const zones = uniq([...compact([form.values.timeZone]), ...zonesOf(form.values.country), ...everyZone]);
  return (
    <>
      <TextField {...form.field("name", t("fields.name"))} />
      <PickerField {...form.field("country", t("fields.country"))} options={countryOptions()} />
      <PickerField
        {...form.field("timeZone", t("fields.timeZone"))}
        options={zones.map((id) => ({ id, label: id.replaceAll("_", " ") }))}
        hint={t("organizations.timeZoneHint")}
      />
    </>
  );
}

export function OrganizationForm(): ReactNode {
  const account = useAccount();
  const { user } = useAccountState();
  const [device] = useState(deviceGuess);
  const form = useForm<Values>({
    draftKey: `${user?.id}/organizations`,
    defaults({ country = device.country }) {
      const zones = zonesOf(country);
      // A country with several zones gets no guess, unless this device is in one of them.
      const deviceFits = device.timeZone && getCountryForTimezone(device.timeZone)?.id === country;
      return { name: "", country, timeZone: deviceFits ? device.timeZone : zones.length === 1 ? zones[0] : undefined };
    },
  });
  const submit = {
    label: t("organizations.new"),
    onPress: () => form.submit(() => account.createOrganization(form.values)),
  };
  return (
    <FormPage title={t("organizations.new")} form={form} submit={submit}>
      {organizationFields(form)}
    </FormPage>
  );
}

export function SettingsScreen(): ReactNode {
  const navigator = useNavigator();
  const online = useOnline();
  const store = useStore();
  const { organization } = useMembership();
  const form = useForm<Values>({ draftKey: draftKeyOf(store, "settings"), defaults: () => organization });
  const offerSetup = (error: unknown): never => {
    if (isProblem(error, "two-step-off")) setup.start();
    throw error;
  };
  const save = async (): Promise<void> => {
    if (await form.submit(() => online.updateOrganization(form.edits).then(() => store.sync(), offerSetup)))
      navigator.goBack();
  };
  const setup = useTwoStepSetup(save);
  return (
    <FormPage title={t("organizations.settings")} form={form} submit={{ label: t("common.save"), onPress: save }}>
      {organizationFields(form)}
      <TextField {...form.field("ageBands", t("fields.ageBands"))} optional hint={t("reports.ownBandsHint")} />
      <CheckField {...form.field("requiresTwoStep", t("twoStep.require"))} hint={t("twoStep.requireHint")} />
      {setup.dialog}
    </FormPage>
  );
}
