import type { RunningProcess } from '../services/childProcess';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface Service {
  stop(): Promise<void>;
}

/** Services that run and stop together. */
export class ServiceGroup {
  private readonly services: Service[] = [];
  private readonly shutdown = new AbortController();
  private isInterrupted = false;

  /** Throws once the group is shutting down, which ends the start-up sequence. */
  add<T extends Service>(service: T): T {
    this.services.push(service);
    this.shutdown.signal.throwIfAborted();
    return service;
  }

  /** Adds a process whose exit shuts the group down. */
  addProcess(name: string, child: RunningProcess): RunningProcess {
    child.exited.then(
      (exitCode) => this.shutdown.abort(new Error(`${name} exited with code ${exitCode}`)),
      (error: unknown) => this.shutdown.abort(error),
    );
    return this.add(child);
  }

  /** Resolves after a stop signal and rejects after a failure; either way, everything has stopped. */
  async runUntilInterrupted(startServices: (group: ServiceGroup) => Promise<void>): Promise<void> {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => {
        this.isInterrupted = true;
        this.shutdown.abort();
      });
    }
    const shutdownRequested = new Promise((resolve) => {
      this.shutdown.signal.addEventListener('abort', resolve);
    });

    await startServices(this).catch((error: unknown) => this.shutdown.abort(error));
    await shutdownRequested;
    await Promise.all(this.services.map((service) => service.stop()));
    // Ctrl-C also reaches the child processes, so their exits are then no failure.
    if (!this.isInterrupted) throw this.shutdown.signal.reason;
  }
}
