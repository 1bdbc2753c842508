import { ValidationError } from '@/domain/validation-error';

import { MAX_FILE_BYTES, readTextFile } from './read-text-file';

function buildFile(bytes, byteCount = bytes.length) {
  return { name: 'file.txt', byteCount, readBytes: jest.fn(async () => bytes) };
}

describe('readTextFile', () => {
  it('decodes UTF-8 and strips the byte order mark', async () => {
    expect(await readTextFile(buildFile(Buffer.from('\uFEFFÉté 📚')))).toBe('Été 📚');
  });

  it.each([
    ['UTF-16', Buffer.from('\uFEFFÉté', 'utf16le')],
    ['Latin-1', Buffer.from('Été', 'latin1')],
  ])('rejects %s with instructions to save as UTF-8', async (_encoding, bytes) => {
    const result = readTextFile(buildFile(bytes));

    await expect(result).rejects.toThrow(ValidationError);
    await expect(result).rejects.toThrow('choose Save As, and pick UTF-8');
  });

  it('reads a file whose byteCount equals the limit', async () => {
    expect(await readTextFile(buildFile(Buffer.from('text'), MAX_FILE_BYTES))).toBe('text');
  });

  it('rejects a file over the limit without reading it', async () => {
    const file = buildFile(Buffer.from('text'), MAX_FILE_BYTES + 1);

    await expect(readTextFile(file)).rejects.toThrow('over 50 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
