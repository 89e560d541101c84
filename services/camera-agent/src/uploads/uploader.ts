import { ApiError, ERROR_STATUSES, type ErrorCode } from '@nightdome/contracts';
import type { Logger } from 'pino';
import type { ServerClient } from '../link/server-client.ts';
import type { QueueFile, Upload } from './queue-file.ts';
import type { UploadQueue } from './upload-queue.ts';

/** Statuses with which the server will refuse the same upload again. */
const PERMANENT_REFUSAL_STATUSES = [400, 404, 422];
/** Refusals of one particular upload that the operator can resolve, such as a proxy's body limit. */
const DEFERRED_ERROR_CODES: ErrorCode[] = ['INTERNAL_ERROR', 'PAYLOAD_TOO_LARGE'];

export class Uploader {
  /** The server's error code if it refused the last upload. */
  lastErrorCode: ErrorCode | null = null;
  private readonly queue: UploadQueue;
  private readonly client: ServerClient;
  private readonly logger: Logger;

  constructor(queue: UploadQueue, client: ServerClient, logger: Logger) {
    this.queue = queue;
    this.client = client;
    this.logger = logger;
  }

  /** Uploads until the queue is empty. Rejects at the first failure that a retry could resolve. */
  async drainQueue(): Promise<void> {
    for (let file = this.queue.getNextFile(); file; file = this.queue.getNextFile()) {
      const upload = await this.queue.readUpload(file);
      if (upload) await this.sendUpload(file, upload);
      else this.logger.warn({ file: file.name }, 'Dropping an unreadable queue file');
      await this.queue.removeFile(file);
    }
  }

  private async sendUpload(file: QueueFile, { kind, metadata, jpeg }: Upload): Promise<void> {
    try {
      await (kind === 'image'
        ? this.client.callRoute('uploadImage', { body: metadata, file: jpeg })
        : this.client.callRoute('uploadDetection', { body: metadata, file: jpeg }));
      this.lastErrorCode = null;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.lastErrorCode = error.code;
      if (DEFERRED_ERROR_CODES.includes(error.code)) this.queue.deferFile(file);
      if (!PERMANENT_REFUSAL_STATUSES.includes(ERROR_STATUSES[error.code])) throw error;
      this.logger.warn({ err: error, file: file.name }, 'The server refused an upload permanently');
    }
  }
}
