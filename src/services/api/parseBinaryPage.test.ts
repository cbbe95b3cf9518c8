import { range } from "es-toolkit";

import { parseBinaryPage } from "./parseBinaryPage";

const POSITION = { cursor: "opaque", hasMore: true, totalCount: 7 };
const BODY = Buffer.concat([
  Buffer.from("0000001e", "hex"),
  Buffer.from("0123456789abcdef0123456789abcdef" + "0000010000000001" + "00000002" + "cafe", "hex"),
  Buffer.from(JSON.stringify(POSITION)),
]);

test("a page yields its records and its position", () => {
  expect(parseBinaryPage(new Uint8Array(BODY))).toEqual({
    ...POSITION,
    records: [
      {
        id: "01234567-89ab-cdef-0123-456789abcdef",
        updatedAt: 2 ** 40 + 1,
        ciphertext: Uint8Array.of(0xca, 0xfe),
      },
    ],
  });
});

test("a page that is truncated at any byte is refused", () => {
  for (const byteCount of range(BODY.length)) {
    expect(() => parseBinaryPage(BODY.subarray(0, byteCount))).toThrow();
  }
});
