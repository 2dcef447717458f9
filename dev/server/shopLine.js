/** An ordinary shop's broadband. `broken` names the address that answers 500: latency or download. */
export const SHOP_LINE = { rttMs: 35, mbps: 20, jitter: 0.15, cut: false, broken: null };
