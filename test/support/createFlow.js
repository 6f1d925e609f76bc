import { pressControl, renderApp } from './renderApp';

/** Starts the app, picks a photo from the library and accepts its crop. Resolves to the services. */
export async function openNewBoardSettings(services) {
  const usedServices = await renderApp(services);
  await pressControl('New design');
  await pressControl('Choose from library');
  await pressControl('Next');
  return usedServices;
}
