interface Service {
  stop(): Promise<void>;
}

/** Services that stop together, those that are still starting included. */
export class ServiceGroup {
  isStopping = false;
  private readonly startups: Promise<Service>[] = [];

  async startService<Started extends Service>(
    start: () => Started | Promise<Started>,
  ): Promise<Started> {
    if (this.isStopping) throw new Error('Cannot start: isStopping is true');
    const startup = Promise.resolve(start());
    this.startups.push(startup);
    return startup;
  }

  async stopAll(): Promise<void> {
    this.isStopping = true;
    await Promise.allSettled(
      this.startups.map(async startup => (await startup).stop()),
    );
  }
}
