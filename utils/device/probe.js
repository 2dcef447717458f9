import axios from 'axios';
import { LIMITS } from '../rules/limits.js';

const hostOf = (address) => new URL(address).host.toLowerCase();

/**
 * The ProbeClient. `latency` resolves to { ms } and `download` to { bytes, seconds }, or either to
 * { cause, status? }. Neither rejects, and the caller ends a slow request through `signal`.
 */
export function createProbe({ latencyUrl, testFileUrl }, { clock, newId, headers }) {
  async function get(url, { signal, responseType, maxBytes, refuseHtml, onProgress }) {
    const controller = new AbortController();
    const cutOff = () => controller.abort();
    signal.addEventListener('abort', cutOff);

    const params = { r: newId() };
    const sentAt = clock.monotonicNow();
    const received = (bytes) => ({ bytes, ms: clock.monotonicNow() - sentAt });
    let earlyResult = null;

    function onDownloadProgress({ loaded, event }) {
      if (controller.signal.aborted) return;
      const fault = event.target?.status ? faultIn(event.target, url, refuseHtml) : null;
      if (!fault) onProgress?.(loaded);
      earlyResult = fault ?? (loaded > maxBytes ? received(loaded) : null);
      if (earlyResult) cutOff();
    }

    try {
      const { data, request } = await axios.get(url, {
        adapter: 'xhr',
        params,
        headers: { 'Cache-Control': 'no-cache, no-store', ...headers },
        responseType,
        withCredentials: false,
        withXSRFToken: false,
        validateStatus: null,
        signal: controller.signal,
        onDownloadProgress,
      });
      const result = received(data.size ?? data.length);
      data.close?.();
      return faultIn(request, url, refuseHtml) ?? result;
    } catch {
      return earlyResult ?? { cause: 'unreachable' };
    }
  }

  return {
    async latency({ signal }) {
      const { maxBytes } = LIMITS.latency;
      const result = await get(latencyUrl, { signal, responseType: 'text', maxBytes });
      if (result.cause) return result;
      return result.bytes > maxBytes ? { cause: 'wrong_body' } : { ms: result.ms };
    },

    async download({ signal, onProgress }) {
      const { minBytes, maxBytes } = LIMITS.download;
      // A blob stays on the native side, where an array buffer would be decoded inside the timed span.
      const result = await get(testFileUrl, {
        signal,
        responseType: 'blob',
        maxBytes,
        refuseHtml: true,
        onProgress,
      });
      if (result.cause) return result;
      return result.bytes < minBytes
        ? { cause: 'wrong_body' }
        : { bytes: result.bytes, seconds: result.ms / 1000 };
    },
  };
}

function faultIn(request, askedUrl, refuseHtml) {
  const { responseURL, status } = request;
  if (responseURL && hostOf(responseURL) !== hostOf(askedUrl)) return { cause: 'redirected' };
  if (status < 200 || status > 299) return { cause: 'status', status };
  return refuseHtml && /html/i.test(request.getResponseHeader('Content-Type'))
    ? { cause: 'wrong_body' }
    : null;
}
