import { addServiceWorker } from './add-service-worker';

void addServiceWorker('dist').then(({ count, size }) => {
  console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
});
