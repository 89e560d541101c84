import type { ReactNode } from 'react';

export function NotificationBridge(): ReactNode {
  return null;
}
