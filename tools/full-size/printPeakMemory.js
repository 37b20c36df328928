import { readFileSync } from 'node:fs';

// Loaded with --import. On Linux maxRSS starts at the parent's, so read this process's own peak.
process.on('exit', () => {
  const kilobytes =
    process.platform === 'linux'
      ? /VmHWM:\s*(\d+)/.exec(readFileSync('/proc/self/status', 'utf8'))[1]
      : process.resourceUsage().maxRSS;
  console.error(`peak bytes: ${kilobytes * 1024}`);
});
