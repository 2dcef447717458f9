// What to do about each kind of trouble. Mobile data has no router, cable or fixed line to fix.
const FIXED_LINE = {
  signal: 'Move the router or the terminal closer, or add a Wi-Fi access point near the till.',
  link: "Check the router's power supply, and keep it clear of microwaves and metal shelving. If it goes on, ask the internet provider (ISP) for a new router.",
  upstream: "Check the router's power and cable, then send this report to the internet provider (ISP).",
  signIn: 'A terminal cannot complete a sign-in page, so give it a network without one, not guest Wi-Fi.',
  noInternet:
    "Open a browser and look for a sign-in page, which a terminal cannot complete. If there is none, check the router's power and cable, then call the internet provider (ISP).",
  loss: 'Restart the router and check its cable. If it goes on, ask the internet provider (ISP) to test the line for packet loss.',
  congestion:
    'Separate the terminal from guest and streaming traffic, or give it a dedicated network. Then retest at peak time.',
  backup: 'Consider a terminal with mobile backup, so that payments go on when the line is down.',
};

const MOBILE = {
  signal: 'Move the terminal closer to a window or door, or try a SIM from another mobile provider.',
  link: 'Try a spot closer to a window or door, or a SIM from another mobile provider.',
  upstream: 'Check that the SIM has data left, then send this report to the mobile provider.',
  signIn: 'A terminal cannot complete a sign-in or top-up page. Ask the mobile provider to lift it.',
  noInternet:
    'Open a browser and look for a sign-in or top-up page, which a terminal cannot complete. If there is none, check that the SIM has data left, then call the mobile provider.',
  loss: 'Try another spot, or a SIM from another mobile provider.',
  congestion:
    'Give the terminal a dedicated SIM from another mobile provider, or a separate fixed line. Then retest at peak time.',
  backup: 'Consider a terminal with a backup connection, such as a second SIM.',
};

const ANY_NETWORK = {
  oneNetwork: 'Fix the terminal to one network, so that it cannot change in mid-payment.',
  dropsFirst: 'Fix the drops first, then test again.',
  doubtServer: 'The test server may share the blame, so test again before you call anyone.',
  retest: 'Test again, with the app open throughout.',
};

export const remediesFor = (network) => ({
  ...ANY_NETWORK,
  ...(network === 'cellular' ? MOBILE : FIXED_LINE),
});
