import { TACK_NAMES } from "../tests/support/screens";
import { expect, test } from "./support/sailor";

test("acceptance 2: dragging the wind to 45° over the starboard bow", async ({ sailor }) => {
  await sailor.open();
  await sailor.drag(90, 70, 45);
  await sailor.sees({
    "point-of-sail": "Close-hauled",
    tack: "Starboard tack",
    twa: "45°",
    tws: "10 kn",
    reefs: "0",
    "main-sheet": /Hard on/,
  });
});

test("acceptance 3: heading 90 with 20 kn from 350", async ({ sailor }) => {
  await sailor.open();
  await sailor.enterWind(90, 350, 20);
  await sailor.sees({ twa: "100°", tack: "Port tack", "point-of-sail": "Beam reach", reefs: "1" });
});

test("acceptance 4: running at 170° in 15 kn", async ({ sailor }) => {
  await sailor.open();
  await sailor.enterWind(0, 170, 15);
  await sailor.sees({
    "point-of-sail": "Running",
    "main-preventer": /Advised/,
    "main-sheet": /Fully eased/,
  });
  expect(await sailor.boomDeg()).toBeCloseTo(-80);
  await sailor.tap("warning-gybe");
  await sailor.sees({ "tip-gybe": /Accidental gybe/, "tip-gooseWing": /Goose-winging/ });
});

test("acceptance 5: 40 kn close-hauled with two reef points", async ({ sailor }) => {
  await sailor.open({ boats: [{ reefPoints: 2 }] });
  await sailor.enterWind(0, 45, 40);
  await sailor.sees({ reefs: "2", "warning-stayInPort": /Consider staying in port/ });
  await sailor.tap("tab-reef");
  await sailor.sees({ "reef-count": "2 reefs", "stay-in-port": /Consider staying in port/ });
});

test("acceptance 7: heading 400", async ({ sailor }) => {
  await sailor.open({}, "/manual-input");
  await sailor.type({ heading: 400, "wind-from": 10, speed: 10 });
  await sailor.sees({ "heading-error": /0 to 359/ });
  await expect(sailor.get("apply")).toBeDisabled();
});

for (const language of ["en", "pt", "ja"]) {
  test(`a full turn in ${language}: the dial stays put, and badge, handle and boom agree`, async ({
    sailor,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await sailor.open({ language, wind: [90, 30] });
    await page.waitForTimeout(500);
    const dial = await sailor.get("wind-dial").boundingBox();
    await sailor.mouseTo(90);
    await page.mouse.down();
    for (let deg = 105; deg <= 450; deg += 15) {
      await sailor.mouseTo(deg);
      const port = deg > 180 && deg <= 360;
      const angle = Math.abs(((deg + 180) % 360) - 180);
      await sailor.sees({ twa: `${angle}°`, tack: TACK_NAMES[language][port ? 0 : 1] });
      expect(await sailor.get("wind-dial").boundingBox()).toEqual(dial);
      const [handle, finger] = [
        await sailor.get("wind-handle").boundingBox(),
        await sailor.onDial(deg),
      ];
      expect(
        Math.hypot(handle.x + handle.width / 2 - finger.x, handle.y + handle.height / 2 - finger.y),
      ).toBeLessThan(2);
      expect(Math.sign(await sailor.boomDeg()) + 0).toBe(angle < 35 ? 0 : port ? 1 : -1);
    }
  });
}

test("on a scrolled page, the dial stays under the finger when the cards give way in irons", async ({
  sailor,
  page,
}) => {
  await sailor.open();
  await page.mouse.move(195, 20);
  await page.mouse.wheel(0, 150);
  await expect.poll(async () => (await sailor.get("wind-dial").boundingBox()).y).toBeLessThan(30);
  await page.waitForTimeout(300);
  const dial = await sailor.get("wind-dial").boundingBox();
  await sailor.mouseTo(90);
  await page.mouse.down();
  await sailor.mouseTo(10);
  await sailor.sees({ "bear-away": "Bear away" });
  expect(await sailor.get("wind-dial").boundingBox()).toEqual(dial);
});

test("the slider follows the mouse from 0 to 50 kn", async ({ sailor, page }) => {
  await sailor.open();
  const { x, y, width, height } = await sailor.get("wind-slider").boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  for (const [toX, tws] of [
    [x - 20, "0 kn"],
    [x + width + 20, "50 kn"],
    [x + width / 2, "25 kn"],
  ]) {
    await page.mouse.move(toX, y + height / 2, { steps: 3 });
    await sailor.sees({ tws });
  }
  await page.mouse.up();
  await sailor.sees({ changes: /since 90° in 10 kn/ });
});

test.describe("by touch", () => {
  test.use({ hasTouch: true, isMobile: true });

  async function swipe(page, from, to) {
    const input = await page.context().newCDPSession(page);
    const at = (share) => [
      { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share },
    ];
    await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
    for (let step = 1; step <= 10; step++)
      await input.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: at(step / 10),
      });
    await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  test("the ring takes drags and taps, and the centre scrolls", async ({ sailor, page }) => {
    await sailor.open();
    const top = async () => (await sailor.get("wind-dial").boundingBox()).y;
    const restingTop = await top();
    await swipe(page, await sailor.onDial(90), await sailor.onDial(45));
    await sailor.sees({ twa: "45°" });
    const { x, y } = await sailor.onDial(-120);
    await page.touchscreen.tap(x, y);
    await sailor.sees({ twa: "120°", tack: "Port tack" });
    expect(await top()).toBe(restingTop);

    await swipe(page, await sailor.onDial(180, 0.3), await sailor.onDial(0, 0.9));
    await expect.poll(top).toBeLessThan(restingTop);
    await sailor.sees({ twa: "120°" });
  });
});
