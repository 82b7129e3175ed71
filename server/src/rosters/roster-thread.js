// Starts the thread when the server runs from source, since Node 20 cannot run TypeScript.
// The build puts run-job.ts itself under this name.
import { tsImport } from "tsx/esm/api";

await tsImport("./run-job.ts", import.meta.url);
