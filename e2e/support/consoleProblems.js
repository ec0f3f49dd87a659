const IGNORED_MESSAGES = [
  // Chromium reports each failed request, including those that a test causes.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
];

/** Returns a list that collects the page's warnings, errors and uncaught exceptions. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}
