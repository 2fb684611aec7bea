const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Jest's global setup. The process ends with Jest's. */
module.exports = async () => {
  const child = fork(path.join(__dirname, 'server-process.mts'), { execArgv: ['--import', 'tsx'] });
  [process.env.SERVER_PROCESS_PORT] = await once(child, 'message');
  child.unref();
  child.channel.unref();
};
