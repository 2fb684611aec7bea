import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function flipBit(path: string, offset: number): void {
  const bytes = readFileSync(path);
  bytes.writeUInt8(bytes.readUInt8(offset) ^ 1, offset);
  writeFileSync(path, bytes);
}

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));

export async function problemsOf({ url }: { url: string }): Promise<string> {
  const response = await fetch(`${url}/health`);
  const { problems } = (await response.json()) as { problems: string[] };
  return `${response.status} ${problems.join(' ')}`.trim();
}
