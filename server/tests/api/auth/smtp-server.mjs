// An SMTP server for one message: prints its port, then the message, and exits.
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, _session, acknowledge) {
    const message = await text(stream);
    acknowledge();
    process.stdout.write(message, () => process.exit());
  },
});
const listener = server.listen(0, "127.0.0.1", () => process.stdout.write(`${listener.address().port}\n`));

// The test holds stdin open, so this process ends with a test that fails before sending.
process.stdin.resume().on("end", () => process.exit());
