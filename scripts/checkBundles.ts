import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_BYTES = 12_200_000;
const UNSHIPPED = /^\/?(dev|tests|bench|scripts)\//;

/** Exports the production entry, and returns the files that this made. */
function exportApp(options: string): string[] {
  execSync(`expo export ${options}`, { stdio: "inherit" });
  return readdirSync("dist", { recursive: true, encoding: "utf8" })
    .map((file) => path.join("dist", file))
    .filter((file) => statSync(file).isFile());
}

function checkSources(platform: string): void {
  const sources = exportApp(`--platform ${platform} --source-maps`)
    .filter((file) => file.endsWith(".map"))
    .flatMap((map) => (JSON.parse(readFileSync(map, "utf8")) as { sources: string[] }).sources);
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error("The source map does not list the app's files");
  }
  const unshipped = sources.filter((source) => UNSHIPPED.test(source));
  if (unshipped.length > 0) throw new Error(`The ${platform} bundle holds ${unshipped.join(", ")}`);
}

/** An export of its own, because asking for source maps makes the bytecode smaller. */
function checkSize(): void {
  const bytes = exportApp("--platform android").reduce(
    (total, file) => total + statSync(file).size,
    0,
  );
  console.log(`The Android export is ${(bytes / 1e6).toFixed(2)} MB of at most ${MAX_BYTES / 1e6}`);
  if (bytes > MAX_BYTES) throw new Error("The Android export is too large");
}

checkSources("ios");
checkSources("android");
checkSize();
