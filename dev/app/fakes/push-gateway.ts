import type { PushGateway } from '@nightdome/mobile/platform/push-gateway.ts';

export function createFakePushGateway(realAdapter: PushGateway): PushGateway {
  return realAdapter;
}
