// Two Syncthing instances that know only each other, on loopback, with every outside service switched off.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';

const OFF = [
  'globalAnnounceEnabled',
  'localAnnounceEnabled',
  'relaysEnabled',
  'natEnabled',
  'crashReportingEnabled',
  'startBrowser',
];
const ENVIRONMENT = { ...process.env, STNOUPGRADE: '1' };

async function freeAddress() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return `127.0.0.1:${port}`;
}

const configOf = (own, both) => `<configuration version="36">
  <folder id="tasks" path="${own.path}" type="sendreceive" rescanIntervalS="1" fsWatcherEnabled="false">
    ${both.map(({ id }) => `<device id="${id}"/>`).join('')}
    <maxConflicts>10</maxConflicts>
    <minDiskFree unit="%">0</minDiskFree>
  </folder>
  ${both.map(({ id, address }) => `<device id="${id}"><address>tcp://${address}</address></device>`).join('')}
  <gui enabled="true" tls="false"><address>${own.api}</address><apikey>${own.key}</apikey></gui>
  <options>
    <listenAddress>tcp://${own.address}</listenAddress>
    ${OFF.map((option) => `<${option}>false</${option}>`).join('')}
    <urAccepted>-1</urAccepted>
    <autoUpgradeIntervalH>0</autoUpgradeIntervalH>
    <stunKeepaliveStartS>0</stunKeepaliveStartS>
    <reconnectionIntervalS>5</reconnectionIntervalS>
    <minHomeDiskFree unit="%">0</minHomeDiskFree>
  </options>
</configuration>`;

export async function syncWithSyncthing(folders) {
  const devices = [];
  for (const { path } of folders) {
    const home = `--home=${path}.syncthing`;
    execFileSync('syncthing', ['generate', home, '--no-default-folder', '--skip-port-probing'], {
      env: ENVIRONMENT,
      stdio: 'ignore',
    });
    const id = execFileSync('syncthing', ['serve', home, '--device-id'], { env: ENVIRONMENT })
      .toString()
      .trim();
    devices.push({
      path,
      home,
      id,
      key: randomUUID(),
      address: await freeAddress(),
      api: await freeAddress(),
    });
  }
  const running = devices.map((device) => {
    writeFileSync(`${device.path}.syncthing/config.xml`, configOf(device, devices));
    return spawn('syncthing', ['serve', device.home, '--no-browser', '--no-restart', '--no-upgrade'], {
      env: ENVIRONMENT,
      stdio: 'ignore',
    });
  });

  async function tellBoth(command) {
    for (const { api, key } of devices) {
      const { ok } = await fetch(`http://${api}/rest/system/${command}`, {
        method: 'POST',
        headers: { 'X-API-Key': key },
      });
      if (!ok) throw new Error(`Syncthing refused to ${command}`);
    }
  }
  return {
    pause: () => tellBoth('pause'),
    resume: () => tellBoth('resume'),
    stop: () => Promise.all(running.map((child) => child.kill() && once(child, 'exit'))),
  };
}
