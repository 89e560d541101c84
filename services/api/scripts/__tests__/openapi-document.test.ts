import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../openapi-document.ts';

it('matches docs/openapi.json, which `npm run generate-openapi` rewrites', async () => {
  await expect(`${JSON.stringify(createOpenApiDocument(), null, 1)}\n`).toMatchFileSnapshot(
    '../../../../docs/openapi.json',
  );
});
