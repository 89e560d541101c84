import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';

/**
 * A validated JSON document with a second copy, because an SD card can lose a written block at a
 * power cut. Access is synchronous, so a read-modify-write cannot interleave within the process.
 */
export class JsonFile<Value> {
  private readonly copyPaths: string[];
  private readonly schema: z.ZodType<Value>;

  constructor(filePath: string, schema: z.ZodType<Value>) {
    this.copyPaths = [filePath, `${filePath}.backup`];
    this.schema = schema;
  }

  hasAnyCopy(): boolean {
    return this.copyPaths.some((copyPath) => existsSync(copyPath));
  }

  /** The first valid copy, or null when there is none. */
  readValue(): Value | null {
    for (const copyPath of this.copyPaths.filter((candidate) => existsSync(candidate))) {
      const text = new TextDecoder().decode(readFileSync(copyPath));
      try {
        return this.schema.parse(JSON.parse(text));
      } catch {
        continue;
      }
    }
    return null;
  }

  writeValue(value: Value): void {
    mkdirSync(path.dirname(this.copyPaths[0]), { recursive: true, mode: 0o700 });
    for (const copyPath of this.copyPaths) {
      writeFileAtomic.sync(copyPath, `${JSON.stringify(value, null, 2)}\n`, { mode: 0o600 });
    }
  }
}
