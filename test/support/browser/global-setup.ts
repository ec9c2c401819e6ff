import { serveWebApp } from './web-app';

export default async function setUpWebApp() {
  const app = await serveWebApp();
  process.env.APP_URL = app.url;
  return app.stop;
}
