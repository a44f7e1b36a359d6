// A stand-in for a phone's text size setting, which a browser lacks. It multiplies the size and line height of all
// text but icons, up to each text's `maxFontSizeMultiplier`, and the app reads it as `fontScale`.
import type { Page } from "@playwright/test";

/** Runs in the page. */
function keepTextScaled(scale: number) {
  function limitOf(element) {
    // The web build drops the limit before it reaches the element, so it is read from React's tree.
    const key = Object.keys(element).find((name) => name.startsWith("__reactFiber"));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return scale;
  }

  const scaled = new WeakSet();
  new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span")]
      .filter((text) => !scaled.has(text))
      .map((text) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
        const inherits = scaled.has(text.parentElement) && fontSize === getComputedStyle(text.parentElement).fontSize;
        return { text, fontSize, lineHeight, isLeft: inherits || /ionicons/i.test(fontFamily) };
      });
    for (const { text, fontSize, lineHeight, isLeft } of texts) {
      scaled.add(text);
      if (isLeft) continue;
      const times = Math.min(scale, limitOf(text));
      text.style.fontSize = `${parseFloat(fontSize) * times}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * times}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Call it before the app loads. */
export async function enlargeText(page: Page, scale: number) {
  await page.addInitScript(keepTextScaled, scale);
  let script: string | undefined;
  await page.route("**/js/web/index-*.js", async (route) => {
    script ??= (await (await route.fetch()).text()).replaceAll("{fontScale:1,", `{fontScale:${scale},`);
    await route.fulfill({ contentType: "text/javascript", body: script });
  });
}
