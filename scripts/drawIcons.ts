import { chromium } from "@playwright/test";
import { markPaths } from "@/constants/mark";
import { colors } from "@/constants/theme";
import { chromiumOptions } from "./chromium";

/** `fill` is how much of the picture's width the mark takes. Android crops to the middle 61%. */
const icons = [
  { name: "icon", size: 1024, fill: 0.68, background: colors.page },
  { name: "adaptive-icon", size: 1024, fill: 0.48 },
  { name: "monochrome-icon", size: 1024, fill: 0.48, ink: "white" },
  { name: "splash", size: 1024, fill: 0.8 },
  { name: "notification-icon", size: 96, fill: 0.95, ink: "white" },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  for (const { name, size, fill, background, ink } of icons) {
    const span = 100 / fill;
    const origin = (100 - span) / 2;
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; background: ${background ?? "transparent"}">
        <svg viewBox="${origin} ${origin} ${span} ${span}" style="display: block">
          <path d="${markPaths.bowl}" fill="${ink ?? colors.accent}" />
          <path d="${markPaths.drop}" fill="${ink ?? colors.water}" />
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void drawIcons();
