import { FileAccessError, readPackageFile } from "@/features/sharing/readPackageFile";
import { createFakeFileTransfer } from "@dev/fakes/fakeFileTransfer";

test("a file past the size limit is refused before it is read", async () => {
  const fileTransfer = createFakeFileTransfer();
  const readFile = jest.spyOn(fileTransfer, "readFile");
  const uri = fileTransfer.addFile(new Uint8Array(32 * 1024 * 1024 + 1));
  await expect(readPackageFile(fileTransfer, uri)).rejects.toMatchObject({ code: "tooLarge" });
  expect(readFile).not.toHaveBeenCalled();
});

test("a file that no longer exists is an access error", async () => {
  const bytesPromise = readPackageFile(createFakeFileTransfer(), "content://files/removed");
  await expect(bytesPromise).rejects.toBeInstanceOf(FileAccessError);
});

test("a file is released after it is read", async () => {
  const fileTransfer = createFakeFileTransfer();
  const releaseFile = jest.spyOn(fileTransfer, "releaseFile");
  await readPackageFile(fileTransfer, fileTransfer.addFile("{}"));
  expect(releaseFile).toHaveBeenCalledWith("content://files/1");
});
