import { screen } from "@testing-library/react-native";
import {
  ADA,
  BOB,
  launchWithCloud,
  openSignIn,
  PASSWORD,
  submitCredentials,
} from "@/tests/support/account";
import { launchApp } from "@/tests/support/app";
import { aFood, eat } from "@/tests/support/diary";
import { fill, openSetting, tap, wait } from "@/tests/support/user";

const lunch = (tx) => eat(tx, aFood());
const today = () => screen.getByRole("heading", { name: "Today" });

async function launchAtSignIn(options) {
  const app = await launchWithCloud(options);
  await (options?.fresh ? tap("I have an account") : openSignIn());
  return app;
}

async function askForCode(button = "E-mail me a code") {
  await fill("E-mail", ADA);
  await tap(button);
}

async function signUp(password = PASSWORD) {
  await tap("Create an account");
  await submitCredentials(BOB, password, "Create account");
}

it("offers no account in a build without Firebase settings", async () => {
  await launchApp({ fresh: true });
  expect(screen.queryByText("I have an account")).toBeNull();
  await tap("Skip setup");
  await tap("Settings", "tab");
  expect(screen.queryByText("Sign in")).toBeNull();
});

it("signs in with an address as a keyboard leaves it, and ends on Today", async () => {
  await launchAtSignIn();
  await submitCredentials("Ada@Brimful.example ");
  expect(today()).toBeVisible();
  expect(screen.getByText(`Signed in as ${ADA}`)).toBeVisible();
});

it("shows a wrong password's refusal, and syncs nothing", async () => {
  const app = await launchAtSignIn();
  await submitCredentials(ADA, "not the password");
  expect(screen.getByText("That e-mail and password don't match.")).toBeVisible();
  expect(app.line.requests).toEqual(["signIn"]);
});

it("shows an error and stays signed out when the server cannot be reached", async () => {
  const app = await launchAtSignIn();
  app.line.down = true;
  await submitCredentials();
  expect(screen.getByText(/^Couldn't reach the server/)).toBeVisible();
  await tap("Back");
  expect(screen.queryByText("Sign out")).toBeNull();
});

describe("from the welcome screen", () => {
  it("opens the account's diary without onboarding", async () => {
    await launchAtSignIn({ fresh: true, elsewhere: lunch });
    await submitCredentials();
    expect(screen.getByRole("heading", { name: "Lunch, 200 kcal" })).toBeVisible();
  });

  it("goes on with onboarding when the account is empty", async () => {
    await launchAtSignIn({ fresh: true });
    await submitCredentials();
    expect(screen.getByText(/has no diary yet/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Get started" })).toBeVisible();
  });

  it("offers Retry when the first sync fails", async () => {
    const app = await launchAtSignIn({ fresh: true, elsewhere: lunch });
    app.line.delayMs = 1000;
    await submitCredentials();
    Object.assign(app.line, { down: true, delayMs: 0 });
    await wait(1000);
    app.line.down = false;
    await tap("Retry");
    expect(today()).toBeVisible();
  });

  it("replaces a forgotten password, and ends on Today", async () => {
    const { server } = await launchAtSignIn({ fresh: true, elsewhere: lunch });
    await askForCode("Forgot password?");
    await fill("Code", server.codes.get(ADA));
    await fill("New password", "a newer password");
    await tap("Save password");
    expect(server.accounts.get(ADA).password).toBe("a newer password");
    expect(today()).toBeVisible();
  });
});

describe("with a code", () => {
  it("asks for the address first", async () => {
    await launchAtSignIn();
    await tap("E-mail me a code");
    expect(screen.getByText("Enter an address such as name@example.com.")).toBeVisible();
  });

  it("signs in as soon as six digits are pasted, spaces and all", async () => {
    const { server } = await launchAtSignIn();
    await askForCode();
    await fill("Code", server.codes.get(ADA).replace(/.../, "$& "));
    expect(today()).toBeVisible();
  });

  it("says when it is wrong", async () => {
    const { server } = await launchAtSignIn();
    await askForCode();
    server.codes.set(ADA, "123456");
    await fill("Code", "654321");
    expect(screen.getByText(/^That code doesn't match/)).toBeVisible();
  });

  it("counts down a minute before it offers another", async () => {
    const { line } = await launchAtSignIn();
    await askForCode();
    await wait(16_000);
    expect(screen.getByText(/ask again in 4[45] s/)).toBeVisible();
    await wait(45_000);
    await tap("Send a new code");
    expect(line.requests).toEqual(["requestCode", "requestCode"]);
  });

  it("says that an unconfirmed account has lost its password", async () => {
    const { server } = await launchAtSignIn();
    server.accounts.get(ADA).confirmed = false;
    await askForCode();
    await fill("Code", server.codes.get(ADA));
    expect(screen.getByText(/we removed its old password/)).toBeVisible();
  });
});

describe("creating an account", () => {
  it("needs a password of eight characters", async () => {
    await launchAtSignIn();
    await signUp("seven77");
    expect(screen.getByText("Use at least 8 characters.")).toBeVisible();
  });

  it("starts without the refusal of an earlier sign-in", async () => {
    await launchAtSignIn();
    await submitCredentials(BOB);
    await tap("Create an account");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("ends by confirming the address", async () => {
    const { server } = await launchAtSignIn();
    await signUp();
    await fill("Code", server.codes.get(BOB));
    expect(server.accounts.get(BOB)).toMatchObject({ confirmed: true, password: PASSWORD });
    expect(today()).toBeVisible();
  });

  it("can leave confirming for later, in Settings", async () => {
    const { server } = await launchAtSignIn();
    await signUp();
    await tap("Not now");
    await openSetting(/^Confirm your e-mail/);
    await fill("Code", server.codes.get(BOB));
    await tap("Settings", "tab");
    expect(screen.queryByText("Confirm your e-mail")).toBeNull();
  });
});
