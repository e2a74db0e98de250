import { downloadFile } from "@/api/media";
import { registerServices } from "@/services/registry";

function failDownloads(message: string) {
  registerServices({ files: { download: () => Promise.reject(new Error(message)) } }, "http://api.test");
}

test("a refused download rejects with the code of its status", async () => {
  failDownloads("Unable to download a file: response has status: 429");

  await expect(downloadFile("/backup", "backup.gz")).rejects.toMatchObject({ code: "rate_limited" });
});

test("a download without a response rejects as a network error", async () => {
  failDownloads("Connection reset");

  await expect(downloadFile("/backup", "backup.gz")).rejects.toMatchObject({ code: "network" });
});
