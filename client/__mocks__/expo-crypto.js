import crypto from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };

export const randomUUID = () => crypto.randomUUID();
export const getRandomValues = (array) => crypto.randomFillSync(array);
export const digestStringAsync = async (algorithm, text, { encoding }) =>
  crypto.createHash(algorithm).update(text).digest(encoding);
