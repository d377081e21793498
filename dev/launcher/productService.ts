import { startProductServer } from '../productServer/startProductServer';

/** Starts the product server on a free loopback port, with the samples unless `productsFile` is set. */
export async function startProductService(
  productsFile?: string,
): Promise<{ url: string; stop(): Promise<void> }> {
  const { url, close } = await startProductServer({ port: 0, productsFile });
  return { url, stop: close };
}
