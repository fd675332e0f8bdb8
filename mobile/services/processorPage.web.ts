/** The processor's page leads back to the app when it is done. */
export async function openProcessorPage(url: string): Promise<void> {
  window.location.assign(url);
}
