/**
 * Runs the shipped engine page in Chromium, from a file:// address, as the phone does. Playwright
 * always records the network, which would keep a copy of each transferred file in the renderer.
 */
import { readFileSync } from 'node:fs';

import { launch, type Browser, type Page } from 'puppeteer-core';

import type { EngineClient } from '../../src/domain/engine/engineApi';
import { EngineConnection } from '../../src/services/engineConnection';
import { getChromiumOptions } from './chromium';
import { createEngineDirectory } from './engineDirectory';
import { nodeRuntime } from './nodeRuntime';

/** Sets the same preference as the WebView's `allowFileAccessFromFileURLs`. */
const FILE_ACCESS_FLAG = '--allow-file-access-from-files';

/** Adds up the time between the last frame or file of a call and the first frame of its result. */
const BRIDGE_SCRIPT = `
  window.engineMilliseconds = 0;
  let lastEventTime = null;
  window.deliverFrame = (frame) => {
    if (frame.startsWith('e')) lastEventTime = performance.now();
    document.dispatchEvent(new MessageEvent('message', { data: frame }));
  };
  window.ReactNativeWebView = { postMessage(frame) {
    const now = performance.now();
    if (frame.startsWith('e{"type":"attachmentRead"')) lastEventTime &&= now;
    else {
      if (lastEventTime !== null) window.engineMilliseconds += now - lastEventTime;
      lastEventTime = frame.startsWith('e{"type":"progress"') ? now : null;
    }
    window.receiveFrame(frame);
  } };`;

export interface Measurement<Result> {
  result: Result;
  /** Time inside the engine. Valid for calls made one after another. */
  engineMs: number;
  /** The rest: files, base64 frames over the DevTools protocol, and the caller's own work. */
  transferMs: number;
}

export interface ChromiumEngine {
  engine: EngineClient;
  page: Page;
  measure<Result>(run: () => Promise<Result>): Promise<Measurement<Result>>;
  /** The resident memory of the engine's process. Linux only. */
  getMemoryMegabytes(): Promise<{ current: number; peak: number }>;
  close(): Promise<void>;
}

/** Chromium also runs an idle spare renderer, and one for its own interface. */
async function findPageProcessId(browser: Browser): Promise<number> {
  const session = await browser.target().createCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const [busiestRenderer] = processInfo
    .filter(({ type }) => type === 'renderer')
    .filter(({ id }) => !readFileSync(`/proc/${id}/cmdline`, 'utf8').includes('--top-chrome-webui'))
    .sort((first, second) => second.cpuTime - first.cpuTime);
  await session.detach();
  return busiestRenderer.id;
}

async function readRendererMemory(browser: Browser): Promise<{ current: number; peak: number }> {
  const status = readFileSync(`/proc/${await findPageProcessId(browser)}/status`, 'utf8');
  const readMegabytes = (field: string): number =>
    Math.round(Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)?.[1]) / 1024);
  return { current: readMegabytes('VmRSS'), peak: readMegabytes('VmHWM') };
}

export async function startChromiumEngine({
  recordsNetwork = false,
} = {}): Promise<ChromiumEngine> {
  const directory = await createEngineDirectory(BRIDGE_SCRIPT);
  const { executablePath, args } = getChromiumOptions();
  const sandboxFlags = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const browser = await launch({
    executablePath,
    args: [...args, ...sandboxFlags, FILE_ACCESS_FLAG],
    networkEnabled: recordsNetwork,
    pipe: true,
  });
  const [page] = await browser.pages();
  const connection = new EngineConnection(nodeRuntime.loadAsset);
  page.on('pageerror', console.error);
  // `exposeFunction` and `page.evaluate` would serialize each frame again inside the measured process.
  const session = await page.createCDPSession();
  session.on('Runtime.bindingCalled', ({ payload }) => connection.receiveFrame(payload));
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'receiveFrame' });

  let sendQueue: Promise<unknown> = page.goto(directory.pageUrl);
  let isClosing = false;
  function enqueue(action: () => Promise<unknown>): void {
    sendQueue = sendQueue.then(action).catch((error: unknown) => isClosing || console.error(error));
  }
  connection.attachPort({
    createFile: directory.createFile,
    deleteFile: directory.deleteFile,
    // react-native-webview also delivers a frame as the source text of a script, on both platforms.
    sendFrame: (frame) =>
      enqueue(() =>
        session.send('Runtime.evaluate', { expression: `deliverFrame(${JSON.stringify(frame)})` }),
      ),
    reloadPage: () => enqueue(() => page.reload()),
  });
  await sendQueue;

  return {
    engine: connection,
    page,
    async measure(run) {
      await page.evaluate('engineMilliseconds = 0');
      const startTime = performance.now();
      const result = await run();
      const totalMs = performance.now() - startTime;
      const engineMs = Number(await page.evaluate('engineMilliseconds'));
      return { result, engineMs, transferMs: totalMs - engineMs };
    },
    getMemoryMegabytes: () => readRendererMemory(browser),
    async close() {
      isClosing = true;
      await browser.close();
      connection.restartEngine();
      await directory.remove();
    },
  };
}
