import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { sampleReceiptVerifier } from '../../../dev/server/sample-receipts';
import type { Member, MemberOptions } from '../members';
import { startTestServer, type TestServer } from '../server';
import { PHONE_CONTEXT_OPTIONS } from './chromium';
import { addDemoMember } from './demo-members';
import { startTcpProxy, type TcpProxy } from './tcp-proxy';

// The server forks a TypeScript subprocess for photos, which inherits these arguments.
process.execArgv.push('--import', 'tsx');

export type Harness = Awaited<ReturnType<typeof startHarness>>;

function buildLocalStorage(member: Pick<Member, 'tokens'> | undefined) {
  // With the `system` theme, `page.emulateMedia` switches between dark and light.
  const deviceState = { theme: '"system"', _persist: JSON.stringify({ version: 1, rehydrated: true }) };
  const entries = [{ name: 'persist:device', value: JSON.stringify(deviceState) }];
  if (member) entries.push({ name: 'second-take.tokens', value: JSON.stringify(member.tokens) });
  return entries;
}

/** A real server with an empty database, and browser pages that use it. */
export async function startHarness(browser: Browser, appUrl: string) {
  const server: TestServer = await startTestServer({
    adapters: { receiptVerifier: sampleReceiptVerifier({ now: () => server.clock.now() }) },
  });
  const proxies = new Map<Page, TcpProxy>();
  const pageErrors: string[] = [];

  /** Opens the app in a new browser context: signed in as `member`, or as a fresh install. */
  async function openApp(member?: Pick<Member, 'tokens'>, options?: BrowserContextOptions): Promise<Page> {
    const proxy = await startTcpProxy(server.url);
    const context = await browser.newContext({
      ...PHONE_CONTEXT_OPTIONS,
      storageState: { cookies: [], origins: [{ origin: appUrl, localStorage: buildLocalStorage(member) }] },
      ...options,
    });
    await context.addInitScript(`globalThis.SECOND_TAKE_API_URL = ${JSON.stringify(proxy.url)}`);
    const page = await context.newPage();
    proxies.set(page, proxy);
    page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
    await page.goto(appUrl);
    return page;
  }

  const setServerReachable = (page: Page, isReachable: boolean) =>
    proxies.get(page)?.setDisconnected(!isReachable);

  return {
    server,
    pageErrors,
    openApp,
    addDemoMember: (name: string, options?: MemberOptions) => addDemoMember(server, name, options),
    /** Affects only the API and the socket, so `page.reload()` can simulate a restart during an outage. */
    setServerReachable,
    /** Airplane mode. */
    async setOffline(page: Page, isOffline: boolean) {
      setServerReachable(page, !isOffline);
      await page.context().setOffline(isOffline);
    },
    async stop() {
      for (const [page, proxy] of proxies) {
        await page.context().close();
        proxy.close();
      }
      await server.stop();
    },
  };
}
