import type { ReactNode } from 'react';

export function NotificationPreferences(): ReactNode {
  return null;
}
