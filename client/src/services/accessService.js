import { accessStatus, useAccessStore } from '../stores/accessStore';
import { api, ApiError } from './api';
import { openHostedPage } from './support';

let checksStarted = 0;
let newestCheckApplied = 0;

export async function fetchProfile() {
  const { data } = await api.get('/me', { setsClock: true });
  if (!data.id || !data.email) throw new ApiError('server_error');
  return data;
}

export const rememberProfile = (profile) =>
  useAccessStore.save({
    lastCheck: { profile, checkedAt: Date.now() },
    refused: false,
    cutOff: false,
  });

export const AccessService = {
  /** 'active', 'ended' or 'unverified', from the last check and without the network. */
  getStatus: accessStatus,

  /** Asks the server, and resolves to the new status. */
  async refresh() {
    const check = ++checksStarted;
    const profile = await fetchProfile();
    if (check > newestCheckApplied) {
      newestCheckApplied = check;
      rememberProfile(profile);
    }
    return accessStatus();
  },

  openWebsite: () => openHostedPage('/website'),
};

/** For checks that the user did not ask for: a failure leaves the cached status in force. */
export const checkAccessQuietly = () => AccessService.refresh().catch(() => {});

api.interceptors.response.use(null, (error) => {
  if (error.status === 402) {
    useAccessStore.save({ refused: true });
    checkAccessQuietly();
  }
  throw error;
});
