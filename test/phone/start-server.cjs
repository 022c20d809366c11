const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork(`${__dirname}/server.ts`, { execArgv: ['--import', 'tsx'] });
  const { url, sampleData } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
  globalThis.serverProcess = serverProcess;
  process.env.EXPO_PUBLIC_API_URL = url;
  process.env.SAMPLE_DATA = JSON.stringify(sampleData);
};
