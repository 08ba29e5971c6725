type SaveTask = () => Promise<void>;

/** Runs saves one at a time, in order, and stops at the first failure. */
export interface SaveQueue {
  /** Replaces the pending task with the same `taskKey`, then flushes. A task must be safe to run again. */
  scheduleSave(taskKey: string, task: SaveTask): void;
  /** Runs every pending task. Resolves with true when nothing is left unsaved. */
  flush(): Promise<boolean>;
}

/** `onFlushed` receives the result of each flush. */
export function createSaveQueue(onFlushed: (isSaved: boolean) => void): SaveQueue {
  const pendingTasks = new Map<string, SaveTask>();
  let lastFlush = Promise.resolve(true);

  async function runPendingTasks(): Promise<boolean> {
    try {
      while (pendingTasks.size > 0) {
        for (const [taskKey, task] of pendingTasks) {
          await task();
          if (pendingTasks.get(taskKey) === task) pendingTasks.delete(taskKey);
        }
      }
    } catch {
      onFlushed(false);
      return false;
    }
    onFlushed(true);
    return true;
  }

  function flush(): Promise<boolean> {
    lastFlush = lastFlush.then(runPendingTasks);
    return lastFlush;
  }

  return {
    scheduleSave(taskKey, task) {
      pendingTasks.set(taskKey, task);
      void flush();
    },
    flush,
  };
}
