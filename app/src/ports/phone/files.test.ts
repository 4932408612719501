import { Directory, File, Paths } from "expo-file-system";
import RNFormData from "react-native/Libraries/Network/FormData";
import { files } from "./files";

// expo-file-system's own mock is a file system in memory, under the library's real JavaScript.
const writeToCache = (...path: string[]) => {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true, overwrite: true });
  file.write("pixels");
  return file;
};

test("a queued photo is kept outside the cache, and outlives the picker's copy", async () => {
  const picked = writeToCache("ImagePicker", "a.jpg");
  expect(await files.queue.list()).toEqual([]);
  await files.queue.copyIn("kept.jpg", picked.uri);
  picked.delete();

  const uri = await files.queue.find("kept.jpg");
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe("pixels");

  await files.queue.remove("kept.jpg");
  await files.queue.remove("kept.jpg");
  expect(await files.queue.find("kept.jpg")).toBeUndefined();
});

test("a download replaces the file of that name, also after the system has emptied the cache", async () => {
  await files.media.download("look.jpg", "https://server.test/first");
  new Directory(Paths.cache, "media").delete();
  await files.media.download("look.jpg", "https://server.test/second");
  const uri = await files.media.download("look.jpg", "https://server.test/third");

  expect(await new File(uri).text()).toContain("third");
  expect(await files.media.list()).toEqual(["look.jpg"]);
});

test("a download that breaks off is not found as a picture", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async (_, target) => {
    target.write("half a pic");
    throw new Error("connection reset");
  });
  await expect(files.media.download("broken.jpg", "https://server.test/broken")).rejects.toThrow("connection reset");
  expect(await files.media.find("broken.jpg")).toBeUndefined();
});

test("React Native's FormData takes a photo as a file with a name and a type", async () => {
  const { uri } = writeToCache("upload.jpg");
  const form = new RNFormData();
  form.append("file", await files.toFormPart(uri));
  const headers = {
    "content-disposition": 'form-data; name="file"; filename="photo"',
    "content-type": "application/octet-stream",
  };
  expect(form.getParts()).toMatchObject([{ uri, size: 6, headers }]);
});

test("clearing temporary files removes photos and spares the app's assets", async () => {
  const written = [
    ["ImagePicker", "a.jpg"],
    ["ImageManipulator", "b.jpg"],
    ["IMG_1.HEIC"],
    ["ExponentAsset-1.png"],
  ].map((path) => writeToCache(...path));
  await files.clearTemporary();
  expect(written.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});
