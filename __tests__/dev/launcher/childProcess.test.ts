import { startServerProcess } from '../../../dev/launcher/childProcess';
import {
  findFreePort,
  getLocalUrl,
  isPortFree,
  LOOPBACK_HOST,
} from '../../../dev/launcher/network';

const HTTP_SERVER_SCRIPT = `require('http')
  .createServer((request, response) => response.end())
  .listen(process.env.PORT, '${LOOPBACK_HOST}')`;

function startScript(script: string, port: number) {
  return startServerProcess(
    {
      executable: process.execPath,
      args: ['-e', script],
      env: { PORT: String(port) },
    },
    { url: getLocalUrl(LOOPBACK_HOST, port), healthPath: '/' },
  );
}

it('stops the descendants of a process', async () => {
  const port = await findFreePort();
  const server = await startScript(
    `require('child_process').spawn(process.execPath, ['-e', ${JSON.stringify(HTTP_SERVER_SCRIPT)}], { stdio: 'inherit' });
     process.on('SIGTERM', () => {});`,
    port,
  );
  expect(await isPortFree(LOOPBACK_HOST, port)).toBe(false);

  await server.stop();

  expect(await isPortFree(LOOPBACK_HOST, port)).toBe(true);
});

it('rejects with the output of a server that exits during start-up', async () => {
  const startup = startScript(
    'console.error(6 * 7); process.exit(3)',
    await findFreePort(),
  );

  await expect(startup).rejects.toThrow(/exited with 3\n.*42/);
});
