import { i18n } from '../../src/i18n/i18n';
import { FONT_SCALE_CAP } from '../../src/theme/typography';
import { followLink, tapThrough } from '../support/screens';
import { button, radio } from '../support/screens/targets';

import type { Phone } from '../support/flows/phone';
import type { Language } from '@duocmua/domain/text';
import type { Page } from '@playwright/test';

export type Look = { name: string; language: Language; scale: number };

export const LOOKS: Look[] = [
  { name: 'vi', language: 'vi', scale: 1 },
  { name: 'vi-large', language: 'vi', scale: FONT_SCALE_CAP },
  { name: 'en', language: 'en', scale: 1 },
  { name: 'en-large', language: 'en', scale: FONT_SCALE_CAP },
];

export async function switchLanguage(phone: Phone, language: Language): Promise<void> {
  await followLink(phone.page, '/');
  await tapThrough(phone, [button('shell.openMenu'), radio(`ui.languages.${language}`)]);
  phone.t = i18n.getFixedT(language);
}

/** A browser has no setting for text size, so a style sheet enlarges what a phone would. */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate(factor => {
    const rules = ['font-size', 'line-height'].flatMap(property => {
      const inline = Array.from({ length: 60 }, (_, px) => ({
        selector: `[style*="${property}: ${px}px"]`,
        px,
      }));
      const classes = [...document.styleSheets]
        .flatMap(({ cssRules }) => [...cssRules] as CSSStyleRule[])
        .filter(({ selectorText }) => selectorText?.startsWith('.r-'))
        .map(({ selectorText, style }) => ({
          selector: selectorText,
          px: parseFloat(style.getPropertyValue(property)),
        }));
      // The tab bar's labels keep their size on a phone too.
      return [...classes, ...inline]
        .filter(({ px }) => px > 0)
        .map(
          ({ selector, px }) =>
            `${selector}:not(a[role=tab] *) { ${property}: ${px * factor}px !important }`,
        );
    });
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules.join('\n'));
    document.adoptedStyleSheets = factor === 1 ? [] : [sheet];
  }, scale);
}
