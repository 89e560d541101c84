import {
  convertEnuToHorizontal,
  convertGeodeticToEcef,
  getEnuOffsetKm,
} from '@nightdome/astronomy';
import {
  type Clock,
  MAX_RECEIVER_POSITION_COUNT,
  MINUTE_MS,
  type ReceiverKind,
  type ReceiverPosition,
  type ReceiverReport,
  SECOND_MS,
  type Site,
} from '@nightdome/contracts';
import type { Logger } from 'pino';

/** Most received aircraft are lower than this, where a fisheye lens shows nothing of them. */
const MIN_ALTITUDE_DEG = 5;
/** About one night under busy airways, in about 40 MB. */
const MAX_QUEUED_POSITION_COUNT = 200_000;
/** A feed rounds a position's age, so the time of an unchanged position varies by less than this. */
const MIN_POSITION_STEP_MS = SECOND_MS;
/** An empty report at this interval tells the server that the receiver works. */
const KEEPALIVE_INTERVAL_MS = MINUTE_MS;

export interface ReceiverRelayOptions {
  kind: ReceiverKind;
  readPositions: () => Promise<ReceiverPosition[]>;
  sendReport: (report: ReceiverReport) => Promise<unknown>;
  getSite: () => Site;
  clock: Clock;
  logger: Logger;
}

function isInView({ lat, lon, heightM }: ReceiverPosition, site: Site): boolean {
  const positionEcefKm = convertGeodeticToEcef({ lat, lon, heightKm: heightM / 1000 });
  const { altitudeDeg } = convertEnuToHorizontal(getEnuOffsetKm(site, positionEcefKm));
  return altitudeDeg >= MIN_ALTITUDE_DEG;
}

/** Forwards one receiver's positions to the server, and queues them while it is unreachable. */
export class ReceiverRelay {
  private readonly options: ReceiverRelayOptions;
  private queue: ReceiverPosition[] = [];
  private previousTimesMs = new Map<string, number>();
  private reportedAtMs = -Infinity;
  private isReceiverAvailable: boolean | null = null;

  constructor(options: ReceiverRelayOptions) {
    this.options = options;
  }

  /** Queues the receiver's new positions. Never rejects; an outage is logged once. */
  async pollReceiver(): Promise<void> {
    const { kind, readPositions, getSite, logger } = this.options;
    try {
      const positions = await readPositions();
      const site = getSite();
      this.queue.push(
        ...positions.filter((position) => this.isNew(position) && isInView(position, site)),
      );
      this.queue.splice(0, this.queue.length - MAX_QUEUED_POSITION_COUNT);
      this.previousTimesMs = new Map(
        positions.map(({ objectId, at }) => [objectId, Date.parse(at)]),
      );
      this.isReceiverAvailable = true;
    } catch (error) {
      if (this.isReceiverAvailable !== false) {
        logger.warn({ kind, cause: (error as Error).message }, 'Cannot read the receiver');
      }
      this.isReceiverAvailable = false;
    }
  }

  /** Sends the queue, oldest first. Never rejects; unsent positions stay queued. */
  async flushQueue(): Promise<void> {
    const { kind, sendReport, clock, logger } = this.options;
    const isKeepaliveDue =
      this.isReceiverAvailable &&
      Math.abs(clock.getTimeMs() - this.reportedAtMs) >= KEEPALIVE_INTERVAL_MS;
    if (this.queue.length === 0 && !isKeepaliveDue) return;

    do {
      const positions = this.queue.splice(0, MAX_RECEIVER_POSITION_COUNT);
      try {
        await sendReport({ kind, positions });
        this.reportedAtMs = clock.getTimeMs();
      } catch (error) {
        this.queue = positions.concat(this.queue);
        logger.debug({ kind, cause: (error as Error).message }, 'Cannot send receiver positions');
        return;
      }
    } while (this.queue.length > 0);
  }

  private isNew({ objectId, at }: ReceiverPosition): boolean {
    const previousMs = this.previousTimesMs.get(objectId) ?? -Infinity;
    return Date.parse(at) - previousMs >= MIN_POSITION_STEP_MS;
  }
}
