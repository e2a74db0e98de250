// Plain JavaScript, so that it runs on the Node versions that it rejects.
const minimumVersion = require("../package.json").engines.node.replace(">=", "");

if (process.versions.node.localeCompare(minimumVersion, "en", { numeric: true }) < 0) {
  console.error(`Lamha needs Node ${minimumVersion} or later, and this is Node ${process.versions.node}.`);
  process.exit(1);
}
