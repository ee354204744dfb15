import { AppError } from '../types/failure';
import type { KeyValueStorage } from '../types/services';

/** Turns failures into AppError, and reports the result of each write. */
export const createMonitoredStorage = (
  storage: KeyValueStorage,
  onWriteSettled: (hasFailed: boolean) => void,
): KeyValueStorage => {
  const monitorRead = <Result>(read: Promise<Result>): Promise<Result> =>
    read.catch(() => {
      throw new AppError('storage', 'Storage read failed');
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
