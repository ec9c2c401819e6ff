import { z } from 'zod';
import { Instant, PageQuery } from './common';
import type { Endpoints } from './endpoint';
import { Me } from './me';

const ExportRows = z.array(z.unknown());

const ExportLists = z.object({
  swipes: ExportRows,
  matches: ExportRows,
  messagesSent: ExportRows,
  datesLogged: ExportRows,
  ratingsGiven: ExportRows,
  blocks: ExportRows,
  reportsFiled: ExportRows,
  devices: ExportRows,
});
export type ExportLists = z.infer<typeof ExportLists>;

/** In the order in which they fill the pages. */
export const EXPORT_LIST_NAMES = ExportLists.keyof().options;

const ExportPage = z.object({
  exportedAt: Instant,
  account: Me.optional().describe('On the first page only.'),
  ...ExportLists.shape,
  nextCursor: z.string().nullable().describe('Unless null, the lists continue on the next page.'),
});
export type ExportPage = z.infer<typeof ExportPage>;

/** Follows the cursor to the last page, and joins the pages into one document. */
export async function collectExport(
  fetchPage: (cursor?: string) => Promise<ExportPage>,
): Promise<Omit<ExportPage, 'nextCursor'>> {
  const { nextCursor, ...document } = await fetchPage();
  let cursor = nextCursor;
  while (cursor !== null) {
    const page = await fetchPage(cursor);
    for (const name of EXPORT_LIST_NAMES) document[name].push(...page[name]);
    cursor = page.nextCursor;
  }
  return document;
}

export const privacyEndpoints = {
  deleteAccount: { method: 'DELETE', path: '/account', access: 'account', summary: 'Delete my account' },
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    access: 'member',
    summary: 'Download my own data',
    query: PageQuery,
    reply: ExportPage,
  },
} as const satisfies Endpoints;
