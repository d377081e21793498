import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/launcher/network';

/** A loopback proxy that simulates an outage of its target, which keeps running. */
export class TcpProxy {
  private mode: 'forwarding' | 'refusing' | 'unresponsive' = 'forwarding';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(client => this.acceptClient(client));

  constructor(
    private readonly targetHost: string,
    private readonly targetPort: number,
  ) {}

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  async start(): Promise<this> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return this;
  }

  async stop(): Promise<void> {
    this.refuseConnections();
    await once(this.server.close(), 'close');
  }

  /** Closes the open connections and each new one. */
  refuseConnections(): void {
    this.mode = 'refusing';
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Keeps the open connections and accepts new ones, but never forwards their data again. */
  stopResponding(): void {
    this.mode = 'unresponsive';
    this.sockets.forEach(socket => socket.unpipe().resume());
  }

  forwardNewConnections(): void {
    this.mode = 'forwarding';
  }

  private acceptClient(client: Socket): void {
    if (this.mode === 'refusing') {
      client.destroy();
      return;
    }
    const target = connect(this.targetPort, this.targetHost);
    this.linkSockets(client, target);
    this.linkSockets(target, client);
  }

  private linkSockets(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
    if (this.mode === 'forwarding') source.pipe(destination);
    else source.resume();
  }
}
