import { fireEvent, render, screen } from "@testing-library/react-native";
import { device } from "expo-localization";
import { Text } from "../kit/text";
import { rememberLanguage } from "../platform/language-memory";
import { openAppAs, press } from "../testing/open-app";
import { formatCount, formatDay, formatPercent } from "./format";
import { t } from "./i18n";
import { LanguageProvider } from "./language-provider";
import { speak } from "./speak";

const plain = (text) => text.replace(/\p{Cf}/gu, "").replace(/\s/g, " ");

const SignIn = () => <Text>{t("accounts.login")}</Text>;

async function startOn(...languages) {
  device.locales = languages.map((languageCode) => ({ languageCode, regionCode: null }));
  await render(
    <LanguageProvider>
      <SignIn />
    </LanguageProvider>,
  );
}

function directionAround(element) {
  return element.props.style?.direction ?? directionAround(element.parent);
}

test("a language chosen in Profile turns that screen around at once, and outranks the device's from then on", async () => {
  await openAppAs("teacher");
  await press("Profile");
  await press("Language, English");
  await fireEvent.press(screen.getByRole("radio", { name: "العربية" }));
  expect(directionAround(await screen.findByRole("heading", { name: /الملف الشخصي/ }))).toBe("rtl");
  await press("اللغة, العربية");
  expect(screen.getByRole("radio", { name: "العربية" })).toBeChecked();

  await screen.unmount();
  await speak("en");
  await startOn("fr");
  expect(await screen.findByText(/تسجيل الدخول/)).toBeOnTheScreen();
});

test.each([
  [["sw", "fr", "en"], "Se connecter"],
  [["sw"], "Sign in"],
])("a device that prefers %s gets “%s”", async (languages, expected) => {
  await rememberLanguage(undefined);
  await startOn(...languages);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ["en", "US", "Jan 7, 2027 | 12,345 | 66.7%"],
  ["fr", "SN", "7 janv. 2027 | 12 345 | 66,7 %"],
  ["es", "CO", "7 de ene de 2027 | 12.345 | 66,7 %"],
  ["ar", "JO", "7 كانون الثاني 2027 | 12,345 | 66.7%"],
  ["ar", "SA", "7 يناير 2027 | 12,345 | 66.7%"],
])("dates and numbers follow %s-%s", async (language, region, expected) => {
  await speak(language, region);
  expect(plain([formatDay("2027-01-07"), formatCount(12345), formatPercent(66.7)].join(" | "))).toBe(expected);
});

test("Arabic counts with its dual and each of its plurals", async () => {
  await speak("ar", "JO");
  const counted = [1, 2, 3, 11, 2000].map((count) => plain(t("imports.confirm", { count })));
  expect(counted.map((text) => text.replace("استيراد ", ""))).toEqual([
    "شخص واحد",
    "شخصين",
    "3 أشخاص",
    "11 شخصًا",
    "2,000 شخص",
  ]);
});
