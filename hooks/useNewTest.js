import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../context/services.js';
import { parseNote, parseSiteName, siteNameKey } from '../utils/input/siteText.js';
import { STORAGE_ADVICE, useAction } from './useAction.js';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useNetwork } from './useNetwork.js';
import { useSettings } from './useSettings.js';

/** The New test form, what stands in the way of starting, and Start itself. */
export function useNewTest(sites, siteId) {
  const { liveRun, signalPermission } = useServices();
  const settings = useSettings();
  const activeNetwork = useNetwork();
  const { data: permission } = useQuery({
    queryKey: ['permission', activeNetwork],
    queryFn: () => signalPermission.status(activeNetwork),
  });

  const name = sites.find(({ id }) => id === siteId)?.name ?? '';
  const form = useForm({
    defaultValues: { name, note: '', durationSec: settings.defaultDurationSec, network: null },
  });
  const values = useWatch({ control: form.control });
  const key = siteNameKey(values.name);
  const existingSite = sites.find((site) => siteNameKey(site.name) === key);
  useDiscardGuard((key !== '' && !existingSite) || values.note.trim() !== '');

  const start = useAction(async (typed) => {
    // Android's dialog sends the app to the background, so the answer has to come before the run starts.
    const status = await signalPermission.status(activeNetwork);
    const signalAccess = status === 'undetermined' ? await signalPermission.request() : status;
    await liveRun.start({
      siteName: parseSiteName(typed.name).value,
      note: parseNote(typed.note).value,
      durationSec: typed.durationSec,
      addresses: settings,
      signalAccess,
    });
  }, `The test could not be saved, so it has not started. ${STORAGE_ADVICE}`);

  return {
    control: form.control,
    setValue: (field, value) => form.setValue(field, value, { shouldValidate: true }),
    values,
    existingSite,
    activeNetwork,
    chosenNetwork: values.network ?? (activeNetwork === 'cellular' ? 'cellular' : 'wifi'),
    permission,
    hasAddresses: Boolean(settings.latencyUrl && settings.testFileUrl),
    start: { ...start, run: form.handleSubmit(start.run) },
  };
}
