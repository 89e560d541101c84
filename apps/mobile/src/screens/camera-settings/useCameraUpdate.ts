import type { Camera, RouteName } from '@nightdome/contracts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiMutation } from '../../hooks/useApiMutation.ts';
import type { ApiInput } from '../../services/api-client.ts';

const CAMERA_ROUTES: RouteName[] = ['listCameras', 'getCamera'];

export function useCameraUpdate(): UseMutationResult<Camera, Error, ApiInput<'updateCamera'>> {
  return useApiMutation('updateCamera', { invalidates: CAMERA_ROUTES });
}
