export function useSharePdf() {
  return { sharePdf() {}, isRunning: false, error: null };
}
