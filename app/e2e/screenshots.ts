// `npm run screenshots -- [scene…]` writes screenshots/<scene>-<look>-<screen>.png.
import { SCENES, visitScene } from './scenes.ts';

const phone = { viewport: { width: 360, height: 740 } };
const narrow = { viewport: { width: 320, height: 640 } };

const LOOKS = {
  'en-light': { ...phone, language: 'en', colorScheme: 'light' },
  'en-dark': { ...phone, language: 'en', colorScheme: 'dark' },
  'ko-light': { ...phone, language: 'ko', colorScheme: 'light' },
  'ko-dark': { ...phone, language: 'ko', colorScheme: 'dark' },
  'en-narrow': { ...narrow, language: 'en' },
  'en-large': { ...narrow, language: 'en', fontScale: 2 },
  'ko-large': { ...narrow, language: 'ko', fontScale: 2 },
  'ko-wide': { viewport: { width: 820, height: 740 }, language: 'ko' },
};

const asked = process.argv.slice(2);
const unknown = asked.filter((name) => !(name in SCENES));
if (unknown.length > 0) {
  console.error(
    `No scene is called ${unknown.join(', ')}. There are: ${Object.keys(SCENES).join(', ')}.`
  );
  process.exit(1);
}

for (const scene of asked.length > 0 ? asked : Object.keys(SCENES)) {
  for (const [look, options] of Object.entries(LOOKS)) {
    await visitScene(
      scene,
      { ...options, browser: { deviceScaleFactor: 2 } },
      async ({ page }, screen) => {
        const path = `screenshots/${scene}-${look}-${screen}`;
        await page.screenshot({ path: `${path}.png`, animations: 'disabled' });
        if (screen !== 'today' && screen !== 'evidence') return;
        // The app scrolls inside the window, so only a tall window shows all of it.
        await page.setViewportSize({
          ...options.viewport,
          height: 1150 * (options.fontScale ?? 1),
        });
        await page.screenshot({
          path: `${path}-whole.png`,
          animations: 'disabled',
        });
        await page.setViewportSize(options.viewport);
      }
    );
  }
  console.log(`screenshots/${scene}-*.png`);
}
