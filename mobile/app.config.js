module.exports = {
  name: 'Kerbwise',
  slug: 'kerbwise',
  scheme: 'kerbwise',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  extra: { apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000' },
};
