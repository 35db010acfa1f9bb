import { test, type Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

export type Tour = {
  page: Page;
  tap: (name: string | RegExp, role?: Role) => Promise<void>;
  type: (label: string, text: string) => Promise<void>;
  /** Flips one of the dev panel's switches, by its label. */
  flip: (label: string) => Promise<void>;
  shoot: (name: string) => Promise<void>;
  /** Also pictures the rest of a long screen, a screenful at a time. */
  shootAll: (name: string) => Promise<void>;
};

/** Long enough for animations to end. */
const SETTLE_MS = 500;

/** Walks through the app and pictures it. `switches` is the address's query, such as `sample`. */
export function tour(title: string, switches: string, walk: (tour: Tour) => Promise<void>): void {
  test(title, async ({ page }, { project }) => {
    const folder = project.name.replace("-", "/");
    await page.goto(`/?${switches}`);
    await page.addStyleTag({ content: '[data-testid="dev-handle"] { opacity: 0 }' });

    const tap: Tour["tap"] = (name, role = "button") =>
      page.getByRole(role, { name, exact: true }).filter({ visible: true }).first().click();

    const shoot: Tour["shoot"] = async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${folder}/${name}.png` });
    };

    await walk({
      page,
      tap,
      shoot,
      type: (label, text) =>
        page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
      async flip(label) {
        await tap("Developer tools");
        await tap(label, "switch");
        await tap("Back to the app");
      },
      async shootAll(name) {
        await shoot(name);
        for (let part = 2; await page.evaluate(scrollOn); part++) await shoot(`${name}-${part}`);
      },
    });
  });
}

/** Scrolls whatever is in the middle of the screen, and says whether there was more to see. */
function scrollOn(): boolean {
  let view = document.elementFromPoint(4, innerHeight / 2);
  while (view && getComputedStyle(view).overflowY !== "auto") view = view.parentElement;
  if (!view) return false;
  const before = view.scrollTop;
  view.scrollTop += view.clientHeight - 40;
  return view.scrollTop - before > 24;
}
