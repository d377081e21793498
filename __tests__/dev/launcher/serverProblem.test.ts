import { runCommand } from '../../../dev/launcher/childProcess';
import { describeServerProblem } from '../../../dev/launcher/serverProblem';

function describeFailureWithOutput(output: string) {
  return runCommand({
    executable: process.execPath,
    args: ['-e', 'console.error(process.env.OUTPUT); process.exit(1)'],
    env: { OUTPUT: output },
  }).catch(describeServerProblem);
}

it('asks for Poetry when the executable is missing', async () => {
  const line = await runCommand({
    executable: 'labelight-missing-executable',
    args: [],
  }).catch(describeServerProblem);

  expect(line).toMatch(/^Poetry is missing/);
});

it('names the install command when a Python module is missing', async () => {
  const line = await describeFailureWithOutput(
    "Traceback\nModuleNotFoundError: No module named 'click'",
  );

  expect(line).toMatch(/packages are missing: run "poetry -C server install"/);
});

it('returns the last output line of any other failure', async () => {
  const line = await describeFailureWithOutput(
    'A warning\nCannot use PostgreSQL.\n',
  );

  expect(line).toBe('Cannot use PostgreSQL.');
});
