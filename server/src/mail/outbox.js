import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Where mail goes when there is no mail server: one plain text file each, named in time order. */
export function createOutbox({ dataDir }) {
  const folder = path.join(dataDir, 'mail');
  const endingFor = (accountId) => `.${accountId}.txt`;

  return {
    folder,

    /** Resolves to the file. */
    async write(accountId, { to, subject, text }) {
      const time = new Date().toISOString().replaceAll(':', '');
      const file = path.join(
        folder,
        `${time}-${randomBytes(2).toString('hex')}${endingFor(accountId)}`,
      );
      await fs.mkdir(folder, { recursive: true, mode: 0o700 });
      await fs.writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
      return file;
    },

    async removeFor(accountIds) {
      const names = await fs.readdir(folder).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
        return [];
      });
      for (const name of names) {
        const isTheirs = accountIds.some((id) => name.endsWith(endingFor(id)));
        if (isTheirs) await fs.rm(path.join(folder, name), { force: true });
      }
    },
  };
}
