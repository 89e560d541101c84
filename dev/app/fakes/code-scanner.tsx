import { Button } from '@nightdome/mobile/components/Button.tsx';
import { Stack } from '@nightdome/mobile/components/Stack.tsx';
import type { CodeScanner, CodeScannerProps } from '@nightdome/mobile/platform/code-scanner.ts';
import { resolveServerUrl } from '@nightdome/mobile/services/api-client.ts';
import axios from 'axios';
import { type ReactNode, useEffect, useState } from 'react';

interface FakeLabel {
  deviceId: string;
  payload: string;
  isPaired: boolean;
}

/** Offers the labels of the fake cameras. Where there are none, it is the real scanner. */
export function createFakeCodeScanner(RealScanner: CodeScanner): CodeScanner {
  return function FakeCodeScanner(props: CodeScannerProps): ReactNode {
    const [labels, setLabels] = useState<FakeLabel[] | null>(null);
    useEffect(() => {
      axios.get<FakeLabel[]>(resolveServerUrl('/dev/fake-camera/labels')).then(
        ({ data }) => setLabels(data),
        () => setLabels([]),
      );
    }, []);

    if (labels === null) return null;
    if (labels.length === 0) return <RealScanner {...props} />;
    return (
      <Stack align="center" justify="center" gap="sm" isFlexible>
        {labels.map(({ deviceId, payload, isPaired }) => (
          <Button
            key={deviceId}
            label={`${deviceId} (${isPaired ? 'paired' : 'new'})`}
            icon="qrcode"
            onPress={() => props.onCode(payload)}
          />
        ))}
        <Button label="Real camera" icon="camera-outline" onPress={() => setLabels([])} />
      </Stack>
    );
  };
}
