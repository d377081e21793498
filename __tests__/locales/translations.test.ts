import en from '../../src/locales/en.json';
import es from '../../src/locales/es.json';

function listTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(translations: object) {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [
      key,
      text.match(/{{\w+}}/g)?.sort() ?? [],
    ]),
  );
}

test('Spanish has the keys and placeholders of English', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});

test('no text calls anything safe', () => {
  const texts = [...listTexts(en), ...listTexts(es)];
  expect(
    texts.filter(([, text]) => /\b(safe|segur[oa]s?)\b/i.test(text)),
  ).toEqual([]);
});
