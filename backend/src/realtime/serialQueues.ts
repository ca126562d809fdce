/** Runs tasks with the same key one after another, and tasks with different keys concurrently. */
export class SerialQueues {
  private readonly lastTasks = new Map<string, Promise<void>>();

  constructor(private readonly onError: (error: unknown, key: string) => void) {}

  enqueue(key: string, task: () => Promise<void>): void {
    const lastTask = (this.lastTasks.get(key) ?? Promise.resolve())
      .then(task)
      .catch((error: unknown) => this.onError(error, key))
      .finally(() => {
        if (this.lastTasks.get(key) === lastTask) this.lastTasks.delete(key);
      });
    this.lastTasks.set(key, lastTask);
  }

  async drain(): Promise<void> {
    await Promise.all(this.lastTasks.values());
  }
}
