import { format } from 'node:util';

// Collected rather than thrown at the call, where React or a promise chain could catch the error.
const consoleErrors = [];

for (const level of ['warn', 'error']) {
  console[level] = (...values) => consoleErrors.push(new Error(`unexpected console.${level}: ${format(...values)}`));
}

function throwFirstConsoleError() {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
}

afterEach(throwFirstConsoleError);
afterAll(throwFirstConsoleError);
