/** Works the preview in a Playwright page, for the tests, the screenshots and the benchmarks. */
export function createDriver(page, url) {
  // Screens further down the stack stay in the page, hidden.
  const text = (wanted, options) =>
    page.getByRole('main').getByText(wanted, options).filter({ visible: true });
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const field = (name) => page.getByRole('textbox', { name });
  const press = (name) => button(name).click();
  const set = (changes) => page.evaluate((state) => window.preview.controls.setState(state), changes);
  const go = (path) => page.evaluate((href) => window.preview.router.push(href), path);

  return {
    page,
    text,
    button,
    field,
    press,
    set,
    go,
    choose: (name) => page.getByRole('radio', { name }).click(),
    answer: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    home: () => page.evaluate(() => window.preview.router.dismissTo('/')),

    async open(path = '/') {
      await page.goto(url + path);
      await page.getByRole('main').getByRole('heading').first().waitFor();
    },

    setLine: (changes) =>
      page.evaluate(
        (more) => window.preview.controls.setState(({ line }) => ({ line: { ...line, ...more } })),
        changes,
      ),

    /** Stores a finished run for each { scenario, startAt }. */
    record: (plans) => page.evaluate((list) => window.preview.record(list), plans),

    /** Starts a scenario, and waits on Live test at `holdAtSec`. */
    async playUntil(scenario, holdAtSec) {
      await set({ playSeconds: 0, holdAtSec });
      await page.evaluate((one) => window.preview.play(one), scenario);
      await this.runUntil(holdAtSec);
    },

    async runUntil(holdAtSec) {
      await set({ holdAtSec });

      await page.waitForFunction((ms) => {
        const { liveRun, clock } = window.preview.services;
        return liveRun.store.getState().phase === 'running' && clock.monotonicNow() >= ms;
      }, holdAtSec * 1000);
    },

    async runToResult() {
      await set({ playSeconds: 0, holdAtSec: Infinity });
      await button('Done').waitFor();
    },

    /** Goes through New test as a user would. */
    async startTest(siteName, duration) {
      await press(/^(New test|Start a test)$/);
      await field('Site name').fill(siteName);
      if (duration) await this.choose(duration);
      await press('Start test');
    },

    async stopTest() {
      await press('Stop');
      await this.answer('Stop test');
      await button('Done').waitFor();
    },
  };
}
