// Stand-ins for the native side of storage, the keychain, the cipher and the network, written from those libraries'
// sources, so that our own device modules run unchanged.
import * as mockCrypto from "node:crypto";
import { Buffer as mockBuffer } from "node:buffer";

const mockDevice = {
  storage: new Map<string, string>(),
  secrets: new Map<string, string>(),
  isDiskFull: false,
  isConnected: true,
  networkListeners: new Set<(state: object) => void>(),
};

export const deviceStorage = mockDevice.storage;
export const deviceSecrets = mockDevice.secrets;

export function setDiskFull(isFull: boolean) {
  mockDevice.isDiskFull = isFull;
}

/** Changes what expo-network reports. It does not stop requests. */
export function setNetworkConnected(isConnected: boolean) {
  mockDevice.isConnected = isConnected;
  for (const listener of mockDevice.networkListeners) listener({ isConnected, isInternetReachable: isConnected });
}

/** A phone on which the app has never run. */
export function resetDevice() {
  deviceStorage.clear();
  deviceSecrets.clear();
  Object.assign(mockDevice, { isDiskFull: false, isConnected: true });
}

jest.mock("@react-native-async-storage/async-storage", () => ({
  __esModule: true,
  default: {
    getAllKeys: async () => [...mockDevice.storage.keys()],
    getItem: async (key) => mockDevice.storage.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== "string") throw new TypeError("AsyncStorage holds only strings");
      if (mockDevice.isDiskFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      mockDevice.storage.set(key, value);
    },
    removeItem: async (key) => void mockDevice.storage.delete(key),
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error("Expected array of keys as first argument to multiRemove");
      for (const key of keys) mockDevice.storage.delete(key);
    },
  },
}));

jest.mock("expo-secure-store", () => {
  const checked = (name) => {
    if (!/^[\w.-]+$/.test(name)) throw new Error("Invalid key provided to SecureStore");
    return name;
  };
  return {
    getItemAsync: async (name) => mockDevice.secrets.get(checked(name)) ?? null,
    setItemAsync: async (name, value) => void mockDevice.secrets.set(checked(name), value),
    deleteItemAsync: async (name) => void mockDevice.secrets.delete(checked(name)),
  };
});

jest.mock("expo-crypto", () => {
  const bytesOf = (input) => (typeof input === "string" ? mockBuffer.from(input, "base64") : mockBuffer.from(input));
  const keyOf = (bytes) => ({ secret: bytes, encoded: async (encoding) => bytes.toString(encoding) });
  const sealedOf = (iv, body, tag) => ({
    parts: { iv, body, tag },
    ivSize: iv.length,
    combinedSize: iv.length + body.length + tag.length,
    combined: async (encoding) => mockBuffer.concat([iv, body, tag]).toString(encoding),
  });
  return {
    randomUUID: () => mockCrypto.randomUUID(),
    AESEncryptionKey: {
      generate: async () => keyOf(mockCrypto.randomBytes(32)),
      import: async (text, encoding) => keyOf(mockBuffer.from(text, encoding)),
    },
    AESSealedData: {
      fromParts(iv, bodyWithTag, tagLength) {
        const bytes = bytesOf(bodyWithTag);
        return sealedOf(bytesOf(iv), bytes.subarray(0, -tagLength), bytes.subarray(-tagLength));
      },
    },
    async aesEncryptAsync(plaintext, key, { additionalData }) {
      const iv = mockCrypto.randomBytes(12);
      const cipher = mockCrypto.createCipheriv("aes-256-gcm", key.secret, iv).setAAD(bytesOf(additionalData));
      const body = mockBuffer.concat([cipher.update(bytesOf(plaintext)), cipher.final()]);
      return sealedOf(iv, body, cipher.getAuthTag());
    },
    async aesDecryptAsync({ parts }, key, { additionalData }) {
      const decipher = mockCrypto.createDecipheriv("aes-256-gcm", key.secret, parts.iv);
      decipher.setAAD(bytesOf(additionalData)).setAuthTag(parts.tag);
      // Android 9 and older overstate the size of the output, and expo-crypto returns the whole buffer.
      const spare = mockBuffer.alloc(require("react-native").Platform.OS === "android" ? parts.tag.length : 0);
      return new Uint8Array(mockBuffer.concat([decipher.update(parts.body), decipher.final(), spare]));
    },
  };
});

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({
    isConnected: mockDevice.isConnected,
    isInternetReachable: mockDevice.isConnected,
  }),
  addNetworkStateListener(listener) {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));
