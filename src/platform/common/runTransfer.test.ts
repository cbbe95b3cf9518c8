import type { TransferRequest } from "../../interfaces/FileTransfer";
import { runTransfer } from "./runTransfer";

const REQUEST: TransferRequest = { url: "", path: "scores/a.pdf", idleTimeoutMs: 15_000 };

/** Reports one byte after each of `delaysMs`. */
function startTransfer(delaysMs: number[], request = REQUEST) {
  return runTransfer(request, async (signal, reportProgress) => {
    for (const [index, delayMs] of delaysMs.entries()) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener("abort", () => reject(new Error("Aborted")));
      });
      reportProgress(index + 1, delaysMs.length);
    }
    return { status: 200, body: "" };
  }).catch((error: Error) => error.message);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a transfer that keeps moving outlasts the idle timeout", async () => {
  const result = startTransfer([14_000, 14_000, 14_000]);
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ status: 200, body: "" });
});

test("a transfer that stalls fails and names the timeout", async () => {
  const result = startTransfer([1_000, 16_000]);
  await jest.runAllTimersAsync();
  expect(await result).toBe("Transfer of scores/a.pdf was idle for 15000 ms");
});

test("the caller's signal aborts a running transfer", async () => {
  const controller = new AbortController();
  const result = startTransfer([1_000], { ...REQUEST, signal: controller.signal });
  controller.abort();
  expect(await result).toBe("Aborted");
});
