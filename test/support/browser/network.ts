import type { Page, Route } from '@playwright/test';
import { endpoints, ERROR_STATUS, type Problem } from '@second-take/contract';

type EndpointName = keyof typeof endpoints;

/** Passes requests for one endpoint to `handleRoute`, until the returned function is called. */
async function interceptEndpoint(
  page: Page,
  name: EndpointName,
  handleRoute: (route: Route, released: Promise<void>) => Promise<void>,
) {
  const { method, path } = endpoints[name];
  const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[0-9a-f-]{36}')}$`);
  let isActive = true;
  let resolveReleased: () => void;
  const released = new Promise<void>((resolve) => (resolveReleased = resolve));
  await page.route(
    ({ pathname }) => pathPattern.test(pathname),
    (route, request) =>
      isActive && request.method() === method ? handleRoute(route, released) : route.fallback(),
  );
  return () => {
    isActive = false;
    resolveReleased();
  };
}

/** Keeps requests pending, to show a loading state. Resolves to the function that releases them. */
export const delayEndpoint = (page: Page, name: EndpointName) =>
  interceptEndpoint(page, name, (route, released) => released.then(() => route.fallback()));

const INTERNAL_ERROR: Problem = {
  code: 'internal',
  message: 'Something went wrong on our side. Please try again.',
};

/** Responds with `error`. Resolves to the function that restores the endpoint. */
export const failEndpoint = (page: Page, name: EndpointName, error = INTERNAL_ERROR) =>
  interceptEndpoint(page, name, (route) =>
    route.fulfill({ status: ERROR_STATUS[error.code], json: { error } }),
  );
