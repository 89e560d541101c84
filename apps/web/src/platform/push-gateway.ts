import { createServerPushGateway } from '@nightdome/mobile/services/server-push-gateway.ts';

export const browserPushGateway = createServerPushGateway();
