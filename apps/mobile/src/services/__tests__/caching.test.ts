import { startSession } from '../../stores/session-store.ts';
import { buildMediaKey } from '../media-key.ts';
import { MAX_PERSISTED_LENGTH, serializeQueryCache } from '../query-persistence.ts';

function createQuery(name, dataUpdatedAt, state = {}) {
  return {
    queryKey: [name],
    state: { data: 'x'.repeat(MAX_PERSISTED_LENGTH * 0.4), dataUpdatedAt, ...state },
  };
}

function persistQueries(queries) {
  return JSON.parse(serializeQueryCache({ clientState: { queries } })).clientState.queries;
}

it('persists the camera list and then the newest replies that fit', () => {
  const queries = persistQueries([
    createQuery('older', 2),
    createQuery('newer', 3),
    createQuery('listCameras', 1),
  ]);
  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(['listCameras', 'newer']);
});

it('persists the last data of a query whose refetch failed', () => {
  const [query] = persistQueries([
    createQuery('listNights', 1, { data: [1], status: 'error', error: new Error() }),
  ]);
  expect(query.state).toMatchObject({ data: [1], status: 'success', error: null });
});

it('keys media by user, path and version, but not by signature', () => {
  startSession('token', 'first-user');
  const key = buildMediaKey('/media/a.jpg?audience=owner&expires=1&signature=x');
  expect(buildMediaKey('https://sky.example/media/a.jpg?expires=2&signature=y')).toBe(key);
  expect(buildMediaKey('/media/b.jpg')).not.toBe(key);
  expect(buildMediaKey('/media/a.jpg?v=2')).not.toBe(key);
  startSession('token', 'second-user');
  expect(buildMediaKey('/media/a.jpg')).not.toBe(key);
});
