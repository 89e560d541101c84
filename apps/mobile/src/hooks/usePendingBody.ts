import type { RouteInput, RouteName, Routes } from '@nightdome/contracts';
import { useMutationState } from '@tanstack/react-query';

interface MutationInput {
  params?: { id?: string };
  body?: object;
}

/** The merged bodies of all unfinished calls of route `name` for the resource `id`. */
export function usePendingBody<Name extends RouteName>(
  name: Name,
  id?: string,
): Partial<RouteInput<Routes[Name], 'body'>> {
  const inputs = useMutationState({
    filters: { mutationKey: [name], status: 'pending' },
    select: ({ state }) => state.variables as MutationInput,
  });
  const bodies = inputs.filter(({ params }) => params?.id === id).map(({ body }) => body);
  return Object.assign({}, ...bodies);
}
