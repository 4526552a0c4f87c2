/** The PC Link relay's port follows the preview's, so that several previews can run at once. */
export function getRelayPort(previewPort: number): number {
  return previewPort + 1000;
}
