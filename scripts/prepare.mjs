// npm runs this before it packs Rollbook or installs it from git. It is JavaScript, because tsx may not be there yet.
import { execSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

const { name, dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

function npm(words, cwd) {
  execSync(`npm --global=false --location=project ${words}`, { cwd, stdio: ["ignore", 2, 2] });
}

/** Puts a real folder, with the dependencies, where npm is about to unpack the package. */
function mendGlobalFolder() {
  const folder = join(execSync("npm root --global", { encoding: "utf8" }).trim(), name);
  if (!existsSync(folder) || realpathSync(folder) !== realpathSync(".")) return;
  unlinkSync(folder);
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), JSON.stringify({ dependencies }));
  npm("install --ignore-scripts --no-package-lock", folder);
}

// `npm install --global git+…` passes its flag on to the install in its temporary clone. So the clone gets none of the
// build's tools, and the package's global folder becomes a link to the clone, which npm then deletes.
if (basename(process.cwd()).startsWith("git-clone")) mendGlobalFolder();
if (!existsSync("node_modules/tsx")) npm("ci --include=dev --ignore-scripts");
npm("run --silent build");
