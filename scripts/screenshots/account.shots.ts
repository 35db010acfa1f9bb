import { testLogin } from "@/dev/cloud/project";
import { tour, type Tour } from "./tour";

const LONG_ADDRESS = "maximiliana.featherstonehaugh@a-long-domain.example";

async function signIn({ page, tap, type }: Tour): Promise<void> {
  await type("E-mail", testLogin.email);
  await type("Password", testLogin.password);
  await tap("Sign in");
  await page.getByText("Forgot password?").waitFor({ state: "detached" });
}

async function showAccount({ page, tap }: Tour): Promise<void> {
  await tap("Settings", "tab");
  await page.getByText("Account", { exact: true }).evaluate((caption) => caption.scrollIntoView());
}

tour("account: signing in", "pretendCloud", async ({ page, tap, type, shoot, shootAll }) => {
  await tap("I have an account");
  await shootAll("account-1-sign-in");
  await type("E-mail", testLogin.email);
  await type("Password", "not it");
  await tap("Sign in");
  await page.getByText("don't match").waitFor();
  await shoot("account-2-refused");
  await tap("Create an account");
  await tap("Create account");
  await shoot("account-3-create");
  await tap("Sign in instead");

  const mail = page.waitForEvent("console", (line) => line.text().startsWith("Login code"));
  await tap("Forgot password?");
  const code = (await mail).text();
  await type("Code", "123");
  await shoot("account-4-code");
  await type("Code", code);
  await page.getByText("Save password").waitFor();
  await shoot("account-5-new-password");
  await tap("Not now");
  await shootAll("account-6-empty-account");
});

tour("account: syncing and leaving", "sample&pretendCloud", async (walk) => {
  const { page, tap, type, flip, shoot } = walk;
  await showAccount(walk);
  await shoot("sync-1-signed-out");
  await tap(/^Sign in/);
  await signIn(walk);
  await page.getByText("Uploading your diary").scrollIntoViewIfNeeded();
  await shoot("sync-2-progress");
  await showAccount(walk);
  await page.getByText("Up to date").waitFor();
  await shoot("sync-3-up-to-date");

  await flip("The session is lost");
  await tap("Sync now");
  await tap("Today", "tab");
  await tap(/^\+ Glass/);
  await page.getByRole("button", { name: /^Sign in again/ }).scrollIntoViewIfNeeded();
  await shoot("sync-4-session-lost");
  await showAccount(walk);
  await shoot("sync-5-paused");
  await tap("Delete all data");
  await shoot("delete-1-question");
  await type("Type DELETE to confirm", "delete");
  await tap("Delete everything");
  await page.getByText("Erase this phone only").waitFor();
  await shoot("delete-2-cloud-remains");
  await tap("Back");

  await tap("Sign out");
  await shoot("sync-6-sign-out");
  await tap(/^Keep it/);
  await tap(/^Sign in/);
  await tap("Create an account");
  await type("E-mail", LONG_ADDRESS);
  await type("Password", testLogin.password);
  await tap("Create account");
  await tap("Not now");
  await shoot("sync-7-other-diary");
  await tap("Back");
  await showAccount(walk);
  await shoot("sync-8-undecided");
});
