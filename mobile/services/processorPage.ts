import { openBrowserAsync } from 'expo-web-browser';

/** Shows the card processor's own page over the app. */
export async function openProcessorPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}
