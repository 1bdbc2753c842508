import { test as baseTest, expect } from '@playwright/test';

/** The failures that a test injects, and a notice that Reanimated prints only on a development server. */
const EXPECTED_MESSAGE = /Injected (write|load) failure|\[Reanimated\] Reduced motion setting is enabled/;

/** Fails on a console error or warning, an uncaught exception, or a request to another origin. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const errorMessages: string[] = [];
    const isForeignUrl = (url: URL) => url.host !== new URL(baseURL).host;

    context.on('console', (message) => {
      const isErrorOrWarning =
        ['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE.test(message.text());
      if (isErrorOrWarning) errorMessages.push(`Console ${message.type()}: ${message.text()}`);
    });
    context.on('weberror', (webError) => errorMessages.push(`Uncaught: ${webError.error().stack}`));
    await context.route(isForeignUrl, (route) => {
      errorMessages.push(`Request: ${route.request().url()}`);
      return route.abort();
    });
    // No socket is connected, which also keeps a development server from reloading the page during a test.
    await context.routeWebSocket(/./, (socket) => {
      if (isForeignUrl(new URL(socket.url()))) errorMessages.push(`WebSocket: ${socket.url()}`);
    });

    await runTest(context);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
