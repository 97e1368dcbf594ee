// The origin private file system stands in for the app's sandbox.

export async function getDirectory(
  name: 'database' | 'backups',
): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, {
    create: true,
  });
}

export async function listFiles(
  directory: FileSystemDirectoryHandle,
): Promise<File[]> {
  const files: File[] = [];
  for await (const handle of directory.values()) {
    files.push(await (handle as FileSystemFileHandle).getFile());
  }
  return files;
}

export async function writeFile(
  directory: FileSystemDirectoryHandle,
  name: string,
  contents: FileSystemWriteChunkType,
): Promise<void> {
  const stream = await (
    await directory.getFileHandle(name, {create: true})
  ).createWritable();
  await stream.write(contents);
  await stream.close();
}

/** Returns the preview to the state of a fresh install. */
export async function eraseBrowserData(): Promise<void> {
  localStorage.clear();
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) {
    await root.removeEntry(name, {recursive: true});
  }
}
