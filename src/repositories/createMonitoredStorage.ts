import { AppError } from '../types/failure';
import type { Clock, KeyValueStorage } from '../types/services';

/** A read that hangs must fail, so that Retry can start a new one. */
const READ_TIMEOUT_MS = 20_000;

/** Turns failures into AppError, and reports the result of each write. */
export const createMonitoredStorage = (
  storage: KeyValueStorage,
  clock: Clock,
  onWriteSettled: (hasFailed: boolean) => void,
): KeyValueStorage => {
  const monitorRead = <Result>(read: Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      const rejectRead = (): void =>
        reject(new AppError('storage', 'Storage read failed or timed out'));
      const cancelTimeout = clock.setTimer(rejectRead, READ_TIMEOUT_MS);
      void read.then(resolve, rejectRead).then(cancelTimeout);
    });

  const monitorWrite = (write: Promise<void>): Promise<void> =>
    write.then(
      () => onWriteSettled(false),
      () => {
        onWriteSettled(true);
        throw new AppError('storage', 'Storage write failed');
      },
    );

  return {
    getItem: key => monitorRead(storage.getItem(key)),
    getMany: keys => monitorRead(storage.getMany(keys)),
    getAllKeys: () => monitorRead(storage.getAllKeys()),
    setItem: (key, value) => monitorWrite(storage.setItem(key, value)),
    setMany: entries => monitorWrite(storage.setMany(entries)),
    removeMany: keys => monitorWrite(storage.removeMany(keys)),
  };
};
