import { writeFile } from "node:fs/promises";

import { chromium } from "@playwright/test";

import { drawLogoSvg, type LogoOptions } from "./logo";
import { encodeWav, TONE_NOTES } from "./tones";
import playwrightConfig from "../../playwright.config";

const MODULE_RESOURCE_DIRECTORY = "modules/recording-service/android/src/main/res";

const IMAGES: (LogoOptions & { path: string; sizePx: number })[] = [
  { path: "assets/images/icon.png", sizePx: 1024, scale: 0.66, hasBackground: true },
  // Android masks an adaptive icon and the splash image to a circle around the centre.
  { path: "assets/images/adaptive-icon.png", sizePx: 1024, scale: 0.42 },
  {
    path: "assets/images/adaptive-icon-monochrome.png",
    sizePx: 1024,
    scale: 0.42,
    isMonochrome: true,
  },
  { path: "assets/images/splash.png", sizePx: 1024, scale: 0.66 },
  {
    path: `${MODULE_RESOURCE_DIRECTORY}/drawable-xxxhdpi/recording_notification_icon.png`,
    sizePx: 96,
    scale: 0.9,
    isMonochrome: true,
  },
];

async function generateAssets(): Promise<void> {
  for (const [toneName, notes] of Object.entries(TONE_NOTES)) {
    await writeFile(`assets/sounds/${toneName}.wav`, encodeWav(notes));
  }
  await writeFile(`${MODULE_RESOURCE_DIRECTORY}/raw/prompt_tone.wav`, encodeWav(TONE_NOTES.prompt));

  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const { path, sizePx, ...logoOptions } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(drawLogoSvg(logoOptions))}`);
    await page.screenshot({ path, omitBackground: !logoOptions.hasBackground });
  }
  await browser.close();
}

void generateAssets();
