import { range } from 'd3-array';
import { RequestError } from '../../../services/request-error.ts';
import { pollUntilValue } from '../poll-until.ts';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('pollUntilValue', () => {
  it('polls every 3 s for 3 minutes, through network failures', async () => {
    const pollTimesMs: number[] = [];
    const result = pollUntilValue(async () => {
      pollTimesMs.push(Date.now());
      throw new RequestError('NETWORK_UNREACHABLE', 'Still on the hotspot');
    }, new AbortController().signal);

    await jest.advanceTimersByTimeAsync(600_000);

    expect(await result).toBeNull();
    expect(pollTimesMs).toEqual(range(0, 180_001, 3000));
  });

  it('stops on abort', async () => {
    const controller = new AbortController();
    const fetchValue = jest.fn(async () => null);
    const result = pollUntilValue(fetchValue, controller.signal);

    await jest.advanceTimersByTimeAsync(4000);
    controller.abort();

    expect(await result).toBeNull();
    expect(fetchValue).toHaveBeenCalledTimes(2);
  });

  it('does not retry a refusal', async () => {
    const error = new RequestError('PAIRING_CODE_INVALID', 'Wrong code');
    const result = pollUntilValue(() => Promise.reject(error), new AbortController().signal);
    await expect(result).rejects.toBe(error);
  });
});
