import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from './Stack.tsx';

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Stack direction="row" gap="sm" isWrapping>
      {children}
    </Stack>
  );
}
