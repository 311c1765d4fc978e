import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS } from '@pressure-log/core/time';
import pLimit from 'p-limit';
import { GribError } from '../grib/grib-error';
import { parseMessage, type GribMessage } from '../grib/message';
import { DownloadError, NotPublishedError, type Downloader } from './downloader';
import type { ModelField, WeatherModel } from './models';

const MAX_CONCURRENT_REQUESTS = 8;
const MAX_CONSECUTIVE_FAILURES = 3;

export interface DownloadedRun {
  model: WeatherModel;
  runHour: number;
  /** In the order of their steps, from step 0. */
  pressureMessages: GribMessage[];
  /** Null if the index lists no orography. */
  orographyMessage: GribMessage | null;
}

/** Downloads the runs of one model during one ingestion pass. */
export class ModelClient {
  private consecutiveFailureCount = 0;

  constructor(
    readonly model: WeatherModel,
    private readonly downloader: Downloader,
  ) {}

  /** True after several runs in a row failed with DownloadError: further runs would only add timeouts. */
  get isServerFailing(): boolean {
    return this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
  }

  /** Rejects with NotPublishedError, DownloadError or GribError unless every step is available. */
  async downloadRun(runHour: number, steps: readonly number[]): Promise<DownloadedRun> {
    const limit = pLimit(MAX_CONCURRENT_REQUESTS);
    try {
      // Steps are published in order, so the last one reveals an incomplete run at the cost of one request.
      const lastMessage = await this.downloadPressure(runHour, steps.at(-1)!);
      const [orographyMessage, earlierMessages] = await Promise.all([
        limit(() => this.downloadField(runHour, 0, this.model.orography)),
        limit.map(steps.slice(0, -1), (step) => this.downloadPressure(runHour, step)),
      ]);
      this.consecutiveFailureCount = 0;
      return { model: this.model, runHour, pressureMessages: [...earlierMessages, lastMessage], orographyMessage };
    } catch (error) {
      limit.clearQueue();
      this.consecutiveFailureCount = error instanceof DownloadError ? this.consecutiveFailureCount + 1 : 0;
      throw error;
    }
  }

  private async downloadPressure(runHour: number, step: number): Promise<GribMessage> {
    const message = await this.downloadField(runHour, step, this.model.pressure);
    if (message === null) throw new NotPublishedError(`The index of step ${step} lists no surface pressure`);
    if (message.runTime !== runHour * HOUR_MS || message.stepHours !== step) {
      const runTime = new Date(message.runTime).toISOString();
      throw new GribError(`The file of step ${step} holds step ${message.stepHours} of the run of ${runTime}`);
    }
    return message;
  }

  private async downloadField(runHour: number, step: number, field: ModelField): Promise<GribMessage | null> {
    const { dataPath, indexPath } = this.model.getPaths(runHour, step);
    const index = await this.downloader.downloadFile(indexPath, null);
    const range = this.model.findRange(index.toString(), field.indexKey);
    if (range === null) return null;
    const message = parseMessage(await this.downloader.downloadFile(dataPath, range));
    if (!isDeepStrictEqual(message.parameter, field.gribParameter)) {
      throw new GribError(
        `Expected ${field.indexKey.parameter} in ${dataPath}, found ${JSON.stringify(message.parameter)}`,
      );
    }
    return message;
  }
}
