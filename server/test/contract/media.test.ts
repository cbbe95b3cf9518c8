import { randomBytes, randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { MAX_MEDIA_BYTES, MIB } from "../../src/config/limits";
import {
  downloadMedia,
  expectError,
  signInWithKey,
  uploadMedia,
  type Device,
} from "../support/client";
import { startStreamedUpload } from "../support/streamedUpload";
import { describeContract } from "./describeContract";

describeContract((api) => {
  let device: Device;
  let id: string;

  beforeEach(async () => {
    device = await signInWithKey(api);
    id = randomUUID();
  });

  test.each([1, MIB, 2 * MIB + 1, MAX_MEDIA_BYTES])(
    "a file of %i bytes is downloaded unchanged",
    async (byteLength) => {
      const content = randomBytes(byteLength);
      await uploadMedia(device, id, content).expect(204);
      expect((await downloadMedia(device, id)).equals(content)).toBe(true);
    },
  );

  test("the list has each stored file with its size", async () => {
    await uploadMedia(device, id, randomBytes(10));
    expect((await device.http.get("/media")).body).toEqual({ media: [{ id, byteLength: 10 }] });
  });

  test("a second upload of an id keeps the first content", async () => {
    await uploadMedia(device, id, Buffer.from("first"));
    await uploadMedia(device, id, randomBytes(2 * MIB)).expect(204);
    expect(String(await downloadMedia(device, id))).toBe("first");
  });

  test("concurrent uploads of an id store one of the files whole", async () => {
    const contents = [randomBytes(3 * MIB), randomBytes(3 * MIB)];
    await Promise.all(contents.map((content) => uploadMedia(device, id, content).expect(204)));
    const stored = await downloadMedia(device, id);
    expect(contents.some((content) => content.equals(stored))).toBe(true);
  });

  test("a declared size past the limit is refused", async () => {
    const { upload, status } = startStreamedUpload(api.url, device.token, id);
    upload.setHeader("Content-Length", MAX_MEDIA_BYTES + 1).flushHeaders();
    expect(await status).toBe(413);
    upload.destroy();
  });

  test("a streamed body past the limit is refused and stores nothing", async () => {
    const { upload, status } = startStreamedUpload(api.url, device.token, id);
    upload.write(Buffer.alloc(MAX_MEDIA_BYTES + 1));
    expect(await status).toBe(413);
    upload.destroy();
    expectError(await device.http.get(`/media/${id}`), "not_found");
  });

  test("an empty body is refused", async () => {
    expectError(await uploadMedia(device, id, Buffer.alloc(0)), "invalid_request");
  });

  test("a deleted file is gone, and deleting it again succeeds", async () => {
    await uploadMedia(device, id, randomBytes(10));
    await device.http.delete(`/media/${id}`).expect(204);
    await device.http.delete(`/media/${id}`).expect(204);
    expectError(await device.http.get(`/media/${id}`), "not_found");
  });

  test("another account can neither read, replace nor delete a file", async () => {
    await uploadMedia(device, id, Buffer.from("owner"));
    const other = await signInWithKey(api);
    expectError(await other.http.get(`/media/${id}`), "not_found");
    await uploadMedia(other, id, Buffer.from("other"));
    await other.http.delete(`/media/${id}`);
    expect(String(await downloadMedia(device, id))).toBe("owner");
  });
});
