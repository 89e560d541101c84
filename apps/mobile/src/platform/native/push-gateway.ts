import type { PushGateway } from '../push-gateway.ts';

export const nativePushGateway: PushGateway = {};
