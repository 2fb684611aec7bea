import axios from 'axios';
import { Agent } from 'node:http';

// The native halves of expo-network and of expo-file-system's uploads. Requests really go out.

let connected = true;
let unanswered = 0;

const state = () => ({
  type: connected ? 'WIFI' : 'NONE',
  isConnected: connected,
  isInternetReachable: connected,
});

export const ExpoNetwork = Object.assign(new globalThis.expo.NativeModule(), {
  getNetworkStateAsync: async () => state(),
});

export const network = {
  /** Each request that left the phone, as `POST http://…`. */
  requests: [] as string[],
  isQuiet: () => unanswered === 0,
  setAirplaneMode(on: boolean) {
    connected = !on;
    ExpoNetwork.emit('onNetworkStateChanged', state());
  },
};

export function resetNetwork() {
  connected = true;
  network.requests = [];
}

function requireConnection() {
  if (!connected) throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
}

axios.defaults.proxy = false;
// The server could close a kept connection unnoticed, while a busy machine holds up the test.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
axios.defaults.adapter = async (request) => {
  requireConnection();
  network.requests.push(`${request.method.toUpperCase()} ${request.url}`);
  unanswered++;
  const answer = axios.getAdapter('http')(request);
  await answer.finally(() => unanswered--);
  requireConnection();
  return answer;
};

export class FileSystemUploadTask extends globalThis.expo.SharedObject {
  cancellation = new AbortController();

  async start(url, file, { httpMethod, headers }) {
    const response = await axios.request({
      url,
      method: httpMethod,
      headers,
      data: Buffer.from(file.bytesSync()),
      responseType: 'text',
      validateStatus: null,
      signal: this.cancellation.signal,
    });
    return { status: response.status, body: response.data, headers: response.headers };
  }

  cancel() {
    this.cancellation.abort();
  }

  release() {}
}
