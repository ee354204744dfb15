import type { SERVER_PATHS } from '../src/config/endpoints';
import { AppError, type FailureKind } from '../src/types/failure';

type ServerRoute = keyof typeof SERVER_PATHS;

export interface ServerRequest {
  route: ServerRoute;
  body: object;
  /** Null when the server accepted the request. */
  failure: FailureKind | null;
}

/** What the fakes of our server's APIs share: a failure switch and a request log. */
export class FakeServerApi {
  /** While set, every call rejects with this kind. */
  failure: FailureKind | null = null;
  /** Every call, oldest first, including those that failed. */
  readonly requests: ServerRequest[] = [];

  constructor(private readonly network = { isOnline: true }) {}

  /** The bodies that `route` accepted. */
  getAcceptedBodies(route: ServerRoute): object[] {
    return this.requests
      .filter(request => request.route === route && !request.failure)
      .map(request => request.body);
  }

  protected receiveRequest(route: ServerRoute, body: object): void {
    const failure = this.network.isOnline ? this.failure : 'network';
    this.requests.push({ route, body, failure });
    if (failure) {
      throw new AppError(failure, `Injected failure of route ${route}`);
    }
  }
}
