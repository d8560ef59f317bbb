import type { Call, Jobs, Reply } from './protocol';

/** A download that stalls never fails by itself. */
export const MAX_SILENCE_MS = 60_000;

/** Calls the worker. Any failure ends that worker, and the next call starts a new one. */
export class WorkerClient {
  onProgress?: (share: number) => void;
  private worker: Worker | undefined;
  private waiting: { resolve(result: unknown): void; reject(failure: Error): void }[] = [];
  private silence: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly createWorker: () => Worker) {}

  call<Name extends keyof Jobs>(name: Name, ...args: Parameters<Jobs[Name]>): ReturnType<Jobs[Name]> {
    return new Promise<unknown>((resolve, reject) => {
      this.worker ??= this.start();
      this.worker.postMessage({ name, args } satisfies Call<Name>);
      if (this.waiting.push({ resolve, reject }) === 1) this.watch();
    }) as ReturnType<Jobs[Name]>;
  }

  private start(): Worker {
    const worker = this.createWorker();
    worker.onerror = () => this.fail('The OCR worker did not run');
    worker.onmessage = ({ data }: MessageEvent<Reply>) => {
      if ('failure' in data) return this.fail(data.failure);
      if ('progress' in data) this.onProgress?.(data.progress);
      else this.waiting.shift()?.resolve(data.result);
      this.watch();
    };
    return worker;
  }

  private watch(): void {
    clearTimeout(this.silence);
    if (this.waiting.length === 0) return;
    this.silence = setTimeout(() => this.fail('The OCR worker stopped answering'), MAX_SILENCE_MS);
  }

  private fail(message: string): void {
    clearTimeout(this.silence);
    this.worker?.terminate();
    this.worker = undefined;
    for (const { reject } of this.waiting.splice(0)) reject(new Error(message));
  }
}
