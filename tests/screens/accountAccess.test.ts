import { controlsWithoutRoleOrName, faintTexts } from "@/tests/support/access";
import { ADA, launchSignedIn } from "@/tests/support/account";
import { fill, tap } from "@/tests/support/user";

it("names every control of the account screens, and has no faint text there", async () => {
  const { server } = await launchSignedIn();
  const walk = [
    () => tap("Settings", "tab"),
    () => tap("Delete all data"),
    () => tap("Back"),
    () => tap("Sign out"),
    () => tap(/^Keep it/),
    () => tap(/^Sign in/),
    () => fill("E-mail", ADA),
    () => tap("Forgot password?"),
    () => fill("Code", server.codes.get(ADA)),
  ];
  for (const step of walk) {
    await step();
    expect([...controlsWithoutRoleOrName(), ...faintTexts()]).toEqual([]);
  }
});
