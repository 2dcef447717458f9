/** The system's confirmation and permission dialogs, as dialogs of the page. */
export const createBrowserPrompts = (controls) => ({
  confirm: async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
    (await controls.ask({ title, message, buttons: [cancelLabel, confirmLabel] })) === confirmLabel,

  signalPermission: {
    status: async () => controls.getState().permission,

    async request() {
      const answer = await controls.ask({
        title: 'Allow Tillworthy to use location?',
        message: "This stands in for Android's own question.",
        buttons: ["Don't allow", 'Allow'],
      });
      controls.setState({ permission: answer === 'Allow' ? 'granted' : 'denied' });
      return controls.getState().permission;
    },
  },
});
