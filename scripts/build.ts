import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { build } from "esbuild";
import { globSync } from "tinyglobby";
import { dependencies } from "../package.json";
import { writeServiceWorker } from "./service-worker";

const SHARED_INPUTS = ["core/src/**", "package.json", "package-lock.json", "scripts/{build,service-worker}.ts"];

async function bundleServer(): Promise<void> {
  for (const stale of globSync("dist/*.{js,mjs}")) rmSync(stale);
  const common = {
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20.19",
    // Less to parse at start and to hold in memory. Names stay, for the log's stack frames.
    minifyWhitespace: true,
    lineLimit: 200,
    external: Object.keys(dependencies),
  } as const;
  // The CommonJS libraries in the bundle load Node's own modules through `require`.
  const banner = {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  };
  await build({
    ...common,
    banner,
    splitting: true,
    outdir: "dist",
    entryPoints: { rollbook: "server/src/cli/main.ts", "roster-thread": "server/src/rosters/run-job.ts" },
  });
  await build({ ...common, outfile: "dist/sqlite-thread.mjs", entryPoints: ["server/src/database/sqlite-thread.mjs"] });
}

async function exportWebApp(): Promise<void> {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", "../dist/web"], {
    cwd: "app",
    env,
    encoding: "utf8",
    stdio: "pipe",
  });
  for (const file of globSync("dist/web/**/*.{js,css}")) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }));
  }
  await writeServiceWorker("dist/web");
}

/** Skips a step whose inputs are the same as when it last succeeded. */
async function step(name: string, inputs: string[], run: () => Promise<void>): Promise<void> {
  const hash = createHash("sha256");
  const ignore = ["**/*.test.*", "**/testing/**"];
  for (const file of globSync([...SHARED_INPUTS, ...inputs], { ignore }).sort())
    hash.update(file).update(readFileSync(file));
  const digest = hash.digest("hex");
  const stamp = `dist/.${name.replace(" ", "-")}-inputs`;
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;
  console.log(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  await run();
  writeFileSync(stamp, digest);
}

mkdirSync("dist", { recursive: true });
await step("server", ["server/src/**"], bundleServer);
// `npm run build -- server` is for quick rounds on the server alone.
if (process.argv[2] !== "server")
  await step("web app", ["app/{src,public,assets}/**", "app/*.{ts,js,json}"], exportWebApp);
