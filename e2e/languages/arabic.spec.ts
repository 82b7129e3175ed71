import { PASSWORD } from "@rollbook/server/testing/client";
import { addClass, button, expect, field, figure, heading, shown, status, test } from "../fixtures";

/** Where each of these parts of a text is drawn, from the screen's left. */
function positionsIn(text, parts) {
  return text.evaluate(({ firstChild: node }, wanted) => {
    const range = new Range();
    return wanted.map((part) => {
      range.setStart(node, node.data.indexOf(part));
      range.setEnd(node, node.data.indexOf(part) + part.length);
      return range.getBoundingClientRect().x;
    });
  }, parts);
}

function expectLeftToRight(positions) {
  expect(positions).toEqual(positions.toSorted((a, b) => a - b));
}

const leftOf = async (locator) => (await locator.boundingBox()).x;

test.describe(() => {
  test.use({ locale: "ar-JO" });

  test("an Arabic browser registers a person, takes roll and reads the report, from right to left", async ({
    page,
    admin,
  }) => {
    await addClass(admin, ["Aya", "بلال", "Omar"]);
    await page.goto("/");
    await field(page, "البريد الإلكتروني أو اسم المستخدم").fill(admin.session.user.email);
    await field(page, "كلمة المرور").fill("not the password");
    await page.keyboard.press("Enter");
    await expect(shown(page, "البريد الإلكتروني أو كلمة المرور غير صحيحة")).toBeVisible();
    await field(page, "كلمة المرور").fill(PASSWORD);
    await page.keyboard.press("Enter");

    await button(page, "المستفيدون").click();
    await button(page, "مستفيد جديد").click();
    await field(page, "الاسم الأول").fill("ليلى");
    await field(page, "هاتف ولي الأمر").fill("+٩٦٢ ٧٩ ١٢٣ ٤٥٦٧");
    await page.getByRole("checkbox", { name: /^يوافق/ }).click();
    await button(page, "حفظ").click();
    expectLeftToRight(await positionsIn(shown(page, "+962791234567"), ["+", "962", "4567"]));

    await page.goto("/");
    await button(page, /Reading.*Falcons/).click();
    expectLeftToRight(await positionsIn(page.getByRole("heading", { name: /Reading/ }), ["Falcons", "Reading"]));
    expectLeftToRight(await positionsIn(shown(page, /09:00.*10:00/), ["10:00", "09:00"]));
    expectLeftToRight(
      await Promise.all([status(page, "Aya", "بعذر"), status(page, "Aya", "حاضر"), shown(page, "Aya")].map(leftOf)),
    );
    await status(page, "بلال", "غائب").click();
    await status(page, "ليلى", "بعذر").click();
    await button(page, "رصد الباقين حاضرين وحفظ").click();
    await button(page, "تم").click();

    await button(page, "التقارير").click();
    await expect(figure(page, "نسبة الحضور: 66.7%")).toBeVisible();
    const [bar, tick] = [page.locator("svg g rect").first(), page.locator("svg g text", { hasText: /^100$/ }).first()];
    expectLeftToRight(await Promise.all([bar, tick].map(leftOf)));
  });
});

test("a language is fetched only once chosen, is told to the server, and is kept and changed offline", async ({
  page,
  context,
  admin,
  hasTouch,
}) => {
  test.skip(!hasTouch, "This does not depend on the width.");
  const scripts = [];
  context.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text().catch(String)));
  const fetched = async (words) => (await Promise.all(scripts)).some((script) => script.includes(words));
  await page.goto("/");
  await button(page, "English").click();
  expect(await fetched("Se connecter")).toBe(false);
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page).toHaveTitle("Se connecter · Rollbook");
  expect([await fetched("Se connecter"), await fetched("Crear cuenta")]).toEqual([true, false]);

  await field(page, "Adresse e-mail ou identifiant").fill(admin.session.user.email);
  await field(page, "Mot de passe").fill(PASSWORD);
  const [request] = await Promise.all([page.waitForRequest("/auth/login"), page.keyboard.press("Enter")]);
  expect(request.headers()["accept-language"]).toBe("fr");
  await button(page, "Profil").click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await button(page, "Langue, Français").click();
  await page.getByRole("radio", { name: "العربية" }).click();
  await expect(heading(page, "الملف الشخصي")).toBeVisible();
  await expect(page.locator("html[lang=ar][dir=rtl]")).toBeAttached();
  await button(page, /^اللغة/).click();
  await page.getByRole("radio", { name: "لغة هذا الجهاز" }).click();
  await button(page, "Back").click();
  await expect(page).toHaveTitle("Home · Rollbook");
});
