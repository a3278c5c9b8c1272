// knip evaluates app/app.config.ts, which fails without the build variables.
process.loadEnvFile(`${__dirname}/app/.env.example`);

module.exports = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: ['test/benchmarks/*.bench.{ts,tsx}'],
      babel: true,
    },
    app: {
      entry: ['metro.config.js', 'assets/source/render-icons.mjs'],
      // knip's Expo plugin assumes these packages from the app configuration.
      ignoreDependencies: ['expo-updates'],
    },
    dev: {
      entry: ['metro.config.js', 'phone-app.tsx', 'browser/browser-app.tsx'],
      ignoreDependencies: ['@expo/metro-runtime', 'expo-system-ui', 'expo-updates'],
    },
    server: {
      entry: ['src/checkout/assets/checkout.js'],
      // Loaded by `node --require`.
      ignoreDependencies: ['tsx'],
    },
  },
};
