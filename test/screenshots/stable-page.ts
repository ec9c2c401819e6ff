import type { Page } from '@playwright/test';

/** Waits for fonts, images and a few frames without DOM mutations. Continuous animations end in a timeout. */
export const waitForStablePage = (page: Page) =>
  page.evaluate(async () => {
    const [IMAGE_TIMEOUT_MS, MUTATION_TIMEOUT_MS, MIN_FRAME_COUNT, STABLE_FRAME_COUNT] = [2000, 500, 8, 4];
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await document.fonts.ready;

    const imageDeadline = performance.now() + IMAGE_TIMEOUT_MS;
    const isLoading = (image: HTMLImageElement) => !image.complete && image.checkVisibility();
    while ([...document.images].some(isLoading) && performance.now() < imageDeadline) await waitForFrame();

    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    const mutationDeadline = performance.now() + MUTATION_TIMEOUT_MS;
    for (let frameCount = 0; stableFrameCount < STABLE_FRAME_COUNT; frameCount++) {
      if (frameCount >= MIN_FRAME_COUNT && performance.now() > mutationDeadline) break;
      stableFrameCount++;
      await waitForFrame();
    }
    observer.disconnect();

    // CSS animations, such as a sheet's fade-in, cause no mutations.
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations === 1);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
