import { createServerPushGateway } from '../../services/server-push-gateway.ts';

export const nativePushGateway = createServerPushGateway();
