/**
 * In a browser, expo-video does not handle the promise from `video.play()`, which rejects with `AbortError`
 * when the video is paused or removed before it starts. Native players report no error for that.
 */
export function ignoreInterruptedPlayback(event: PromiseRejectionEvent): void {
  const error: unknown = event.reason;
  if (error instanceof DOMException && error.name === 'AbortError' && error.message.includes('play()')) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
