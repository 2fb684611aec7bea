import { existsSync } from 'node:fs';
import { aptInstall, find, programPath } from '../services/find';

/** WebKit plays sound and video through GStreamer. Firefox takes H.264 and AAC from the libraries that come with that. */
const DEBIAN = {
  'firefox-esr': '/usr/bin/firefox-esr',
  'webkit2gtk-driver': '/usr/bin/WebKitWebDriver',
  xvfb: '/usr/bin/Xvfb',
  pulseaudio: '/usr/bin/pulseaudio',
  'gstreamer1.0-plugins-good': '/usr/share/doc/gstreamer1.0-plugins-good',
  'gstreamer1.0-libav': '/usr/share/doc/gstreamer1.0-libav',
};

function required(name: string, packageName: string) {
  const path = find(name);
  if (!path) throw new Error(`These tests need ${name} on PATH. Install ${packageName}.`);
  return path;
}

/** Firefox, WebKit and their drivers. Those that are missing are installed from Debian or conda-forge. */
export async function enginePrograms() {
  await aptInstall(Object.entries(DEBIAN).flatMap(([name, path]) => (existsSync(path) ? [] : [name])));
  return {
    firefox: find('firefox-esr') ?? (await programPath('firefox', 'firefox')),
    geckodriver: await programPath('geckodriver', 'geckodriver'),
    webkitDriver: required('WebKitWebDriver', 'webkit2gtk-driver'),
    pulseaudio: required('pulseaudio', 'pulseaudio'),
    xvfb: required('Xvfb', 'xvfb'),
  };
}
