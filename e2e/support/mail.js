import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

/** Waits for the link of a mail that the test server wrote for this email. */
export async function mailedLink(email, subject) {
  const folder = path.join(process.env.E2E_DATA_DIR, 'mail');
  let link;
  await expect(() => {
    const mails = fs
      .readdirSync(folder)
      .map((name) => fs.readFileSync(path.join(folder, name), 'utf8'));
    [link] = mails
      .findLast((text) => text.startsWith(`To: ${email}\nSubject: ${subject}`))
      .match(/http\S+/);
  }).toPass({ timeout: 15_000 });
  return link;
}
