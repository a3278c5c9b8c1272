import { concurrently } from 'concurrently';

const PREVIEW_PORT = 8081;

// With these, Expo needs neither internet access nor a desktop.
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`Starting the preview at http://localhost:${PREVIEW_PORT} (the first build is slow)`);

const { result } = concurrently(
  [
    { name: 'players', command: 'npm run --silent start:players' },
    { name: 'expo', command: `expo start --web --port ${PREVIEW_PORT}`, env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// concurrently has already printed the command that failed and its exit code.
result.catch(() => {
  process.exitCode = 1;
});
