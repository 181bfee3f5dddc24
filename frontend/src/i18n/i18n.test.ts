import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFormatters } from './formatters';
import { i18n } from './i18n';
import { lazyMessages } from './lazyMessages';
import { messages } from './messages';
import { resolveLocale } from './resolveLocale';

/** Returns a `[key, text]` pair for each leaf of `tree`. */
function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree) {
  return Object.fromEntries(
    flattenMessages(tree).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

describe.each(Object.entries({ ...messages, ...lazyMessages }))(
  '%s messages',
  (_area, { en, fr }) => {
    test('have the same keys and placeholders in French and English', () => {
      expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
    });

    test('have no empty text, straight apostrophe or breaking space beside punctuation', () => {
      const entries = flattenMessages({ en, fr });

      expect(entries.filter(([, text]) => /^$|'| [:;?!»]|« /.test(text))).toEqual([]);
    });
  },
);

/** Returns the text of each module that the entry point and the routes import statically, by path. */
function readStartupModules() {
  const root = path.join(__dirname, '../..');
  const routes = readdirSync(`${root}/app`, { recursive: true }).filter((name) =>
    name.endsWith('.tsx'),
  );
  const paths = new Set([`${root}/index.tsx`, ...routes.map((name) => `${root}/app/${name}`)]);
  const modules = new Map();
  for (const file of paths) {
    const text = readFileSync(file, 'utf8');
    modules.set(file, text);
    for (const [, name] of text.matchAll(
      /^(?:import|export)(?! type)(?:[^;]*? from)? '((?:@\/|\.).+)';/gm,
    )) {
      const base = path.resolve(path.dirname(file), name.replace('@', `${root}/src`));
      const variants = ['.ts', '.tsx', '.web.ts', '.web.tsx', '.android.ts'].map(
        (suffix) => base + suffix,
      );
      for (const variant of variants.filter(existsSync)) paths.add(variant);
    }
  }
  return modules;
}

test('uses no lazy area in a module that loads at start-up', () => {
  const modules = [...readStartupModules()];
  const listUses = (area) => {
    const pattern = `(useTranslation\\(|getFixedT\\(|TFunction<|ns: )[^)>]*'${area}'|['\`]${area}:`;
    return modules.filter(([, text]) => text.match(pattern)).map(([file]) => `${area} in ${file}`);
  };

  expect(listUses('explore')).not.toEqual([]);
  expect(Object.keys(lazyMessages).flatMap(listUses)).toEqual([]);
});

test.each([
  ['en', 0, '0 places'],
  ['en', 1, '1 place'],
  ['fr', 0, '0 lieu'],
  ['fr', 24_000, '24\u202F000 lieux'],
])('pluralizes in %s for a count of %i', (lng, count, expected) => {
  expect(i18n.t('profile:credits.placeCount', { lng, count })).toBe(expected);
});

test('resolves the first supported device language, or English', () => {
  expect(resolveLocale(['br', null, 'fr', 'en'])).toBe('fr');
  expect(resolveLocale(['de'])).toBe('en');
});

test.each([
  ['fr', '2027-03-01', '1er mars 2027'],
  ['fr', '2027-03-21', '21 mars 2027'],
  ['en', '2027-03-01', '1 Mar 2027'],
])('formats a date in %s: %s is %s', (locale, date, expected) => {
  expect(createFormatters(locale, 'metric').formatDate(`${date}T12:00:00`)).toBe(expected);
});

test.each([
  ['formatDistance', 0.234, 'en', 'metric', '230 m'],
  ['formatDistance', 0.996, 'en', 'metric', '1 km'],
  ['formatDistance', 2.44, 'fr', 'metric', '2,4 km'],
  ['formatDistance', 9.96, 'en', 'metric', '10 km'],
  ['formatDistance', 1042.4, 'fr', 'metric', '1 042 km'],
  ['formatDistance', 0.1, 'en', 'imperial', '330 ft'],
  ['formatDistance', 2.4, 'en', 'imperial', '1.5 mi'],
  ['formatElevation', 4806, 'fr', 'metric', '4 806 m'],
  ['formatElevation', 4806, 'en', 'imperial', '15,768 ft'],
  ['formatTemperature', -0.3, 'en', 'metric', '0 °C'],
  ['formatTemperature', 20, 'en', 'imperial', '68 °F'],
])('%s(%d) in %s, %s is %s', (formatterName, value, locale, units, expected) => {
  const text = createFormatters(locale, units)[formatterName](value);

  expect(text.replace(/\s/g, ' ')).toBe(expected);
  expect(text).not.toContain(' ');
});
