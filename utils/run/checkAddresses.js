import { LIMITS } from '../rules/limits.js';
import { serverBehaviour } from '../rules/words/phrases.js';

const WRONG_BODY = {
  latency: `sent more than ${LIMITS.latency.maxBytes / 1000} KB, too much to time a response by`,
  download: `is not the test file: it sent a web page, or less than ${LIMITS.download.minBytes / 1000} KB`,
};

/** Tries each probe address once. Resolves to { latency, download }, each { ok, message }. */
export async function checkAddresses({ probe, clock }) {
  async function attempt(kind) {
    const controller = new AbortController();
    const cancelDeadline = clock.setTimer(() => controller.abort(), LIMITS.download.deadlineMs);
    const answer = await probe[kind]({ signal: controller.signal });
    cancelDeadline();

    const result = controller.signal.aborted ? { cause: 'timeout' } : answer;
    if (!result.cause) return { ok: true, message: 'This address works.' };
    const problem = result.cause === 'wrong_body' ? WRONG_BODY[kind] : serverBehaviour(result);
    return { ok: false, message: `This address ${problem}.` };
  }

  const [latency, download] = await Promise.all([attempt('latency'), attempt('download')]);
  return { latency, download };
}
