import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../context/services.js';
import { parseProbeAddress } from '../utils/input/probeAddress.js';
import { parseRecipients } from '../utils/input/recipients.js';
import { Refusal } from '../utils/refusal.js';
import { checkAddresses } from '../utils/run/checkAddresses.js';
import { STORAGE_ADVICE, useAction } from './useAction.js';
import { useDeletion } from './useDeletion.js';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useState } from 'react';

const ADDRESS_FIELDS = ['testFileUrl', 'latencyUrl'];

const asTyped = ({ defaultEmail, testFileUrl, latencyUrl }) => ({
  defaultEmail: defaultEmail ?? '',
  testFileUrl: testFileUrl ?? '',
  latencyUrl: latencyUrl ?? '',
});

/** Everything that Settings does. Choices are saved as they are made, and typed fields by Save. */
export function useSettingsForm() {
  const { settings, results, createProbe, clock, about } = useServices();
  const form = useForm({ defaultValues: asTyped(settings.store.getState()) });
  const { isDirty } = form.formState;
  const addressTexts = useWatch({ control: form.control, name: ADDRESS_FIELDS });
  const typedAddresses = addressTexts.join(' ');
  const [confirmation, setConfirmation] = useState(null);
  useDiscardGuard(isDirty);

  const addresses = () =>
    Object.fromEntries(
      ADDRESS_FIELDS.map((name) => [
        name,
        parseProbeAddress(form.getValues(name)).value ?? settings.defaults[name],
      ]),
    );

  function showStored(message) {
    form.reset(asTyped(settings.store.getState()));
    setConfirmation(message);
  }

  const notSaved = `The settings were not saved. ${STORAGE_ADVICE}`;
  const choose = useAction(settings.update, notSaved);
  const save = useAction(async ({ defaultEmail }) => {
    await settings.update({ defaultEmail: parseRecipients(defaultEmail).value, ...addresses() });
    showStored('Settings saved.');
  }, notSaved);

  const check = useAction(async () => {
    if (!(await form.trigger(ADDRESS_FIELDS))) return null;
    if (Object.values(addresses()).includes(null)) throw new Refusal('Enter both addresses first.');
    return { typedAddresses, ...(await checkAddresses({ probe: createProbe(addresses()), clock })) };
  }, 'The check could not run. Try again.');

  const deleteAll = useDeletion(
    {
      title: 'Delete all data?',
      what: 'Every site, test, report and setting',
      confirmLabel: 'Delete everything',
    },
    async () => {
      await settings.clear();
      await results.deleteAll();
      showStored('All data has been deleted.');
    },
  );

  return {
    control: form.control,
    version: about.version,
    choose: choose.run,
    save: isDirty ? form.handleSubmit(save.run) : null,
    confirmation: isDirty ? null : confirmation,
    problem: save.problem ?? choose.problem ?? deleteAll.problem,
    // The form checks only the fields on screen, so a bad address has to stay there.
    hasAddressError: addressTexts.some((text) => parseProbeAddress(text).error),
    // A finding about an address is no longer true once that address has been edited.
    check: { ...check, result: check.result?.typedAddresses === typedAddresses ? check.result : null },
    resetAddresses: () =>
      ADDRESS_FIELDS.forEach((name) =>
        form.setValue(name, asTyped(settings.defaults)[name], { shouldDirty: true, shouldValidate: true }),
      ),
    deleteAll: deleteAll.run,
  };
}
