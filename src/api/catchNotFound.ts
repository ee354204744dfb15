import { getFailureKind } from '../types/failure';

/** Resolves to null if Gmail no longer has the resource. */
export const catchNotFound = <Result>(
  request: Promise<Result>,
): Promise<Result | null> =>
  request.catch((error: unknown) => {
    if (getFailureKind(error) === 'not_found') {
      return null;
    }
    throw error;
  });
