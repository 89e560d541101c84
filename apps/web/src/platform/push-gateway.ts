import type { PushGateway } from '@nightdome/mobile/platform/push-gateway.ts';

export const browserPushGateway: PushGateway = {};
