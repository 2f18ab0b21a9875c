// `text` is what `useClimateText` gives.
import { PRODUCT_NAME } from '@kerbwise/rules/product';

/** What identifies a batch of credits, a line each. */
export const creditLines = (credit, { t, format }) => [
  t('credit.registry', credit),
  t('credit.serials', credit),
  t('credit.batch', { ...credit, date: format.date(credit.retiredOn, 'UTC') }),
];

/** A year's statement, to share. */
export function statementOf(year, text) {
  const { t, say, method, format } = text;
  const title = t('statement.title', { product: PRODUCT_NAME, year: year.year });
  const paragraphs = [
    [title],
    [
      say('figure', year.totalKg),
      `${t('sessions')}: ${format.number(year.sessions)}`,
      `${t('retired')}: ${format.kg(year.retiredKg)}`,
      `${t('pending')}: ${format.kg(year.pendingKg)}`,
    ],
    ...year.credits.map((credit) => [
      credit.demo && t('demoData'),
      `${credit.project}: ${format.kg(credit.kg)}`,
      ...creditLines(credit, text),
      credit.registryUrl,
    ]),
    [method, t('how.limit')],
  ];
  return { title, text: paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n') };
}
