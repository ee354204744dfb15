import type {
  CrashReport,
  TelemetryApi,
  UsageRequest,
} from '../src/api/TelemetryApi';
import { FakeServerApi } from './FakeServerApi';

export class FakeTelemetryApi extends FakeServerApi implements TelemetryApi {
  async sendUsage(request: UsageRequest): Promise<void> {
    this.receiveRequest('usage', request);
  }

  async sendCrashReport(report: CrashReport): Promise<void> {
    this.receiveRequest('crash', report);
  }
}
