import axios from 'axios';

// The native halves of expo-network and of expo-file-system's uploads. Requests really go out.

let connected = true;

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
  setAirplaneMode(on: boolean) {
    connected = !on;
    ExpoNetwork.emit('onNetworkStateChanged', state());
  },
};

export function resetNetwork() {
  connected = true;
  network.requests = [];
}

axios.defaults.adapter = 'http';
axios.defaults.proxy = false;
axios.interceptors.request.use((request) => {
  if (!connected) throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
  network.requests.push(`${request.method.toUpperCase()} ${request.url}`);
  return request;
});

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
