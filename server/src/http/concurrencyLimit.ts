import type {MiddlewareHandler} from 'hono';

const MAX_EXPECTED_WAIT_MS = 800;
const QUEUE_TIMEOUT_MS = 1300;
/** The weight of the latest request in the moving average of durations. */
const SMOOTHING_FACTOR = 0.05;

export class OverloadError extends Error {}
export class ClientDisconnectedError extends Error {}

export const assertClientConnected = (signal: AbortSignal): void => {
  if (signal.aborted) {
    throw new ClientDisconnectedError();
  }
};

/**
 * Runs at most `maxActiveCount` requests at a time and queues the others in order. A request is
 * refused at once when the queue ahead of it is expected to take too long, and leaves the queue
 * when its client disconnects or its timeout expires.
 */
export const limitConcurrency = (maxActiveCount: number): MiddlewareHandler => {
  const queue = new Set<() => void>();
  let activeCount = 0;
  let averageDurationMs = 0;

  const waitInQueue = (signal: AbortSignal): Promise<void> =>
    new Promise((resolve, reject) => {
      const leaveQueue = (error?: Error): void => {
        queue.delete(leaveQueue);
        clearTimeout(timer);
        return error ? reject(error) : resolve();
      };
      const timer = setTimeout(
        () => leaveQueue(new OverloadError('queue timeout')),
        QUEUE_TIMEOUT_MS,
      );
      signal.addEventListener('abort', () => leaveQueue(new ClientDisconnectedError()));
      queue.add(leaveQueue);
    });

  const acquireSlot = async (request: Request): Promise<void> => {
    if (activeCount < maxActiveCount) {
      activeCount++;
      return;
    }
    if ((queue.size * averageDurationMs) / maxActiveCount > MAX_EXPECTED_WAIT_MS) {
      throw new OverloadError('queue full');
    }
    assertClientConnected(request.signal);
    await waitInQueue(request.signal);
  };

  const releaseSlot = (): void => {
    const [startNextRequest] = queue;
    if (startNextRequest) {
      startNextRequest();
    } else {
      activeCount--;
    }
  };

  return async (context, next) => {
    await acquireSlot(context.req.raw);
    const startTime = performance.now();
    try {
      await next();
    } finally {
      averageDurationMs += SMOOTHING_FACTOR * (performance.now() - startTime - averageDurationMs);
      releaseSlot();
    }
  };
};
