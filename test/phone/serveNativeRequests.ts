import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { HttpRequest, HttpResponse } from '../../dev/fakeGoogle/http';
import { runWithNodeGlobals } from './phoneGlobals';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
}

/** Plays the native module behind React Native's own XMLHttpRequest. */
export const serveNativeRequests = (
  handleRequest: (request: HttpRequest) => HttpResponse,
) => {
  let requestCount = 0;
  NativeModules.Networking.sendRequest.mockImplementation(
    (
      { method, url, headers, data }: NativeRequest,
      reportRequestId: (requestId: number) => void,
    ) => {
      const requestId = ++requestCount;
      reportRequestId(requestId);
      const response = runWithNodeGlobals(() =>
        handleRequest({
          method,
          url: new URL(url),
          headers,
          body: data.string ?? '',
        }),
      );
      const emitEvent = (name: string, ...values: unknown[]) =>
        DeviceEventEmitter.emit(name, [requestId, ...values]);
      setTimeout(() => {
        emitEvent(
          'didReceiveNetworkResponse',
          response.status,
          response.headers,
          url,
        );
        emitEvent('didReceiveNetworkData', response.body);
        emitEvent('didCompleteNetworkResponse', null, false);
      }, 0);
    },
  );
};
