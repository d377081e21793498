import { setTimeout as sleep } from 'node:timers/promises';
import { ServiceGroup } from '../../../dev/launcher/serviceGroup';

it('stops a service that is still starting', async () => {
  const services = new ServiceGroup();
  const stop = jest.fn();
  void services.startService(() => sleep(10, { stop }));
  await services.stopAll();

  expect(stop).toHaveBeenCalledTimes(1);
});

it('starts no service after stopAll', async () => {
  const services = new ServiceGroup();
  const start = jest.fn();
  await services.stopAll();

  await expect(services.startService(start)).rejects.toThrow('isStopping');
  expect(start).not.toHaveBeenCalled();
});
