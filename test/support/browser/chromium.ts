import which from 'which';

export const PREVIEW_PORT = 8082;

function findChromium() {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath) return executablePath;
  throw new Error(`Chromium was not found as "${command}". Install it, or set CHROMIUM_PATH.`);
}

export const CHROMIUM_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--font-render-hinting=none'],
};
