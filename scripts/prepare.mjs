// npm runs this before it packs Rollbook or installs it from git. It is JavaScript, because tsx may not be there yet.
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

const npm = (words) => execSync(`npm --global=false --location=project ${words}`, { stdio: ["ignore", 2, 2] });

// `npm install --global git+…` passes its flag on to the clone, which then gets none of the build's tools.
if (!existsSync("node_modules/tsx")) npm("ci --include=dev --ignore-scripts --no-audit");
npm("run --silent build");
