import fs from "node:fs";
import { crc32, deflateSync, gzipSync } from "node:zlib";
import { expect } from "@playwright/test";
import { createAccount } from "@/e2e/support/api";
import { uploadImage } from "./lib/actions";
import { test } from "./lib/fixtures";

const MEBIBYTE = 1024 * 1024;
/** Half of the backup limit, and a quarter of the decoded image. */
const MAX_MEMORY_GROWTH_BYTES = 100 * MEBIBYTE;

function readPeakMemoryBytes(pid: number): number {
  return Number(/VmHWM:\s*(\d+) kB/.exec(fs.readFileSync(`/proc/${pid}/status`, "utf8"))?.[1]) * 1024;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodePngChunk(type: string, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(content.length - type.length), content, encodeUint32(crc32(content))]);
}

/** A black square at one bit per pixel. Each row starts with a filter byte. */
function buildPng(sideLength: number): Blob {
  const png = Buffer.concat([
    Buffer.from("\x89PNG\r\n\x1a\n", "latin1"),
    encodePngChunk("IHDR", encodeUint32(sideLength), encodeUint32(sideLength), Buffer.from([1, 0, 0, 0, 0])),
    encodePngChunk("IDAT", deflateSync(Buffer.alloc((sideLength / 8 + 1) * sideLength))),
    encodePngChunk("IEND"),
  ]);
  return new Blob([png]);
}

test.skip(process.platform !== "linux", "The peak memory is read from /proc.");

test("an image of 400 megapixels is refused in bounded memory", async ({ startProcess }) => {
  const { url, pid } = await startProcess();
  const account = await createAccount({ role: "studio" }, url);
  const initialPeak = readPeakMemoryBytes(pid);

  await expect(uploadImage(account, buildPng(20_000))).rejects.toThrow("too_many_pixels");

  expect(readPeakMemoryBytes(pid) - initialPeak).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});

test("a backup that expands to 256 MiB is refused in bounded memory", async ({ startProcess }) => {
  const { url, pid } = await startProcess();
  const { token, user } = await createAccount({ role: "studio" }, url);
  const header = {
    format: "lamha-backup",
    version: 1,
    account_id: user.id,
    account_name: user.name,
    created_at: new Date(),
  };
  const contents = Buffer.alloc(256 * MEBIBYTE, " ");
  contents.write(`${JSON.stringify(header)}\n`);
  const initialPeak = readPeakMemoryBytes(pid);

  const response = await fetch(`${url}/restore-files`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}` },
    body: gzipSync(contents),
  });

  expect(await response.json()).toMatchObject({ code: "backup_too_large" });
  expect(readPeakMemoryBytes(pid) - initialPeak).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});
