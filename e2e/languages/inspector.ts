import axeCore from "axe-core";
import { uniq } from "es-toolkit";
import { expect } from "../fixtures";
import { catalogueOf } from "./from-app";
import { misfits, rawMessages } from "./page-faults";

const NAMESPACES = Object.keys(catalogueOf("en"));

function isChanging() {
  return new Promise((resolve) => {
    const watcher = new MutationObserver(() => resolve(true));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(() => requestAnimationFrame(() => resolve(false) ?? watcher.disconnect()), 60);
  });
}

async function axeViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  return violations.map(({ id, nodes }) => `${id} at ${nodes[0].html.replace(/ (class|style)=".*?"/g, "")}`);
}

/** Up to three screens' worth of a page that scrolls, and one of a long list. */
async function takePicture(page, path) {
  const size = page.viewportSize();
  const unseen = await page
    .locator("main *")
    .evaluateAll((boxes) =>
      Math.max(...boxes.map((box) => box.clientHeight > 1 && box.scrollHeight - box.clientHeight)),
    );
  const asItIs = await page.locator(":is([role=dialog], [data-row]):visible").count();
  const more = asItIs ? 0 : Math.min(unseen, 2 * size.height);
  await page.setViewportSize({ ...size, height: size.height + more });
  await page.screenshot({ path });
  await page.setViewportSize(size);
}

/** Gathers the faults of whatever the page shows each time, and keeps pictures of it if given a folder. */
export function inspectorOf(page, { axe, pictureFolder }) {
  const unanswered = new Set();
  page.on("request", (request) => request.resourceType() === "fetch" && unanswered.add(request));
  for (const end of ["requestfinished", "requestfailed"]) page.on(end, (request) => unanswered.delete(request));
  const isBusy = async () => (await page.evaluate(isChanging)) || unanswered.size > 0;
  const faults = [];
  let seen = 0;
  return {
    faults,
    async inspect(name) {
      await expect.poll(isBusy, { intervals: [30] }).toBe(false);
      const found = [
        ...(await page.evaluate(rawMessages, NAMESPACES)),
        ...(await page.evaluate(misfits)),
        ...(axe ? await axeViolations(page) : []),
      ];
      faults.push(...uniq(found).map((fault) => `${name}: ${fault}`));
      if (pictureFolder) await takePicture(page, `${pictureFolder}/${String(++seen).padStart(3, "0")} ${name}.png`);
    },
  };
}
