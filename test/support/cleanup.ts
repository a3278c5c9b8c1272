type CleanupTask = () => void | Promise<void>;

const cleanupTasks: CleanupTask[] = [];

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task: CleanupTask): void {
  cleanupTasks.unshift(task);
}

afterEach(async () => {
  for (const task of cleanupTasks.splice(0)) await task();
});
