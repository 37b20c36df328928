import { expo } from '../app.json';

const extra = {
  serverUrl: 'http://backend.test',
  hasFirebase: { android: false, ios: false },
  hasMapsKey: { android: true, ios: true },
};

export const ExecutionEnvironment = { Bare: 'bare', StoreClient: 'storeClient' };

export default { expoConfig: { ...expo, extra }, executionEnvironment: ExecutionEnvironment.Bare };
