import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_BYTES = 12_200_000;
const UNSHIPPED = /^\/?(dev|tests|bench|scripts)\//;

/** Exports a production bundle, and fails if it is too large or holds development code. */
function checkBundle(platform: string): void {
  const folder = path.join("dist", platform);
  execSync(`expo export --platform ${platform} --source-maps --output-dir ${folder}`, {
    stdio: "inherit",
  });

  const files = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((file) => path.join(folder, file))
    .filter((file) => statSync(file).isFile());
  const maps = files.filter((file) => file.endsWith(".map"));

  const sources = maps.flatMap(
    (map) => (JSON.parse(readFileSync(map, "utf8")) as { sources: string[] }).sources,
  );
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source)))
    throw new Error("The source map does not list the app's files");
  const unshipped = sources.filter((source) => UNSHIPPED.test(source));
  if (unshipped.length > 0) throw new Error(`The ${platform} bundle holds ${unshipped.join(", ")}`);

  const bytes = files
    .filter((file) => !maps.includes(file))
    .reduce((total, file) => total + statSync(file).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of at most ${MAX_BYTES / 1e6}`);
  if (bytes > MAX_BYTES) throw new Error(`The ${platform} export is too large`);
}

["ios", "android"].forEach(checkBundle);
