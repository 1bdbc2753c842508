import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createDeviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const files = createDeviceFiles();

function advanceMinutes(minuteCount) {
  const nextNow = Date.now() + minuteCount * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(nextNow);
}

afterEach(() => jest.restoreAllMocks());

describe('temporary files', () => {
  it.each([
    ['Inkpace backup 2027-01-04.json', 'Inkpace backup 2027-01-04.json'],
    ['../../Who/What? 100% #1 [draft].csv', 'Who What 100 1 draft.csv'],
    ['???.png', 'Inkpace.png'],
    [`${'📚'.repeat(80)}.png`, `${'📚'.repeat(60)}.png`],
  ])('stores %j as %j', async (fileName, expectedName) => {
    expect(new File(await files.writeTemporaryFile(fileName, 'text')).name).toBe(expectedName);
  });

  it('keeps a recent file that has the same name', async () => {
    const firstUri = await files.writeTemporaryFile('logs.csv', 'first');
    advanceMinutes(59);
    await files.writeTemporaryFile('logs.csv', 'second');
    expect(await new File(firstUri).text()).toBe('first');
  });

  it.each([61, -61])('deletes a file when the clock has moved by %i minutes', async (minuteCount) => {
    const firstUri = await files.writeTemporaryFile('logs.csv', 'first');
    advanceMinutes(minuteCount);
    await files.writeTemporaryFile('other.csv', 'second');
    expect(new File(firstUri).exists).toBe(false);
  });
});

describe('pickFile', () => {
  it('resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  it("reads the file and leaves no copy in the picker's cache", async () => {
    const cacheCopy = new File(Paths.cache, 'picker-copy.csv');
    cacheCopy.write('abc');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'logs.csv', uri: cacheCopy.uri }],
    });

    const pickedFile = await files.pickFile();
    expect(pickedFile).toMatchObject({ name: 'logs.csv', byteCount: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([97, 98, 99]);
    expect(cacheCopy.exists).toBe(false);
  });
});

describe('documents', () => {
  it('overwrites, lists and deletes a document', async () => {
    await files.writeDocument('copy.json', 'first');
    await files.writeDocument('copy.json', 'second');
    expect(await files.listDocuments()).toEqual(['copy.json']);
    expect(await files.readDocument('copy.json')).toBe('second');

    await files.deleteDocument('copy.json');
    expect(await files.listDocuments()).toEqual([]);
  });

  it('keeps the previous text when a write fails partway', async () => {
    await files.writeDocument('copy.json', 'first');
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
      write.call(this, text.slice(0, 2));
      throw new Error('Disk full');
    });

    await expect(files.writeDocument('copy.json', 'second')).rejects.toThrow('Disk full');
    expect(await files.listDocuments()).toEqual(['copy.json']);
    expect(await files.readDocument('copy.json')).toBe('first');
  });
});
