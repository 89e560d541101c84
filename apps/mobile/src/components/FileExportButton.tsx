import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button.tsx';
import { ErrorNotice } from './ErrorNotice.tsx';
import type { SharedFile } from '../platform/share-sheet.ts';
import { usePlatform } from '../platform/usePlatform.ts';

export type ExportedFile = SharedFile & { text: string };

interface FileExportButtonProps {
  label: string;
  createFile: () => ExportedFile | Promise<ExportedFile>;
  isDisabled?: boolean;
}

export function FileExportButton({
  label,
  createFile,
  isDisabled,
}: FileExportButtonProps): ReactNode {
  const { shareSheet } = usePlatform();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => shareSheet.shareTextFile(await createFile()),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="export-variant"
        label={label}
        isLoading={isPending}
        isDisabled={isDisabled}
        onPress={() => mutate()}
      />
      <ErrorNotice error={error} />
    </>
  );
}
