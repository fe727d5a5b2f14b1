import AxeBuilder from '@axe-core/playwright';
import { createInstance } from 'i18next';

import { installTextScale } from './installTextScale';
import de from '../../src/i18n/locales/de.json';
import en from '../../src/i18n/locales/en.json';
import hi from '../../src/i18n/locales/hi.json';
import zh from '../../src/i18n/locales/zh.json';
import { expect, test } from '../support/fixtures';

const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = {
  light: { strings: en, options: { colorScheme: 'light' } },
  dark: { strings: en, options: { colorScheme: 'dark' } },
  tablet: { strings: en, options: { viewport: { width: 768, height: 1024 } } },
  german: { strings: de, options: { locale: 'de-AT', viewport: SMALL_PHONE } },
  largeText: { strings: de, options: { locale: 'de-AT', viewport: SMALL_PHONE }, textScale: 1.3 },
  hindi: { strings: hi, options: { locale: 'hi-IN', viewport: SMALL_PHONE } },
  chinese: { strings: zh, options: { locale: 'zh-CN', viewport: SMALL_PHONE, colorScheme: 'dark' } },
};

/**
 * Runs `visitScreens` once per variant. Its `captureScreen(name)` writes screenshots/<variant>/<name>.png and, in
 * the light and dark variants, fails on serious accessibility violations. Its `t` translates into the variant's language.
 */
export function defineScreens(title, visitScreens) {
  for (const [variant, { strings, options, textScale }] of Object.entries(VARIANTS)) {
    test.describe(`@${variant}`, () => {
      test.use(options);
      test(title, async ({ page, app, locale }) => {
        const t = await createInstance().init({
          lng: locale,
          resources: { [locale]: { translation: strings }, en: { translation: en } },
          fallbackLng: 'en',
          interpolation: { escapeValue: false },
        });
        if (textScale) await page.addInitScript(installTextScale, textScale);
        const captureScreen = async (name) => {
          // Sheets animate from JavaScript, which Playwright cannot fast-forward.
          await page.waitForTimeout(500);
          await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
          if (variant !== 'light' && variant !== 'dark') return;
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const seriousViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
          expect.soft(seriousViolations, name).toEqual([]);
        };
        await visitScreens({ page, app, t, captureScreen });
      });
    });
  }
}
