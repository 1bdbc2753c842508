import { format } from 'node:util';

// Messages are collected, not thrown: React and promise handlers would swallow an exception from `console`.
const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...args) => {
    messages.push(new Error(`console.${method}: ${format(...args)}`).stack);
  };
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
